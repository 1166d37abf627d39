export const home = {
  title: 'マイコース',
  addCourse: 'コースを追加',
  emptyTitle: 'いつものコースを登録',
  emptyMessage: 'マイコースに追加すると、\n今日の天気と風がすぐにわかります。',
  recentTitle: '最近見た場所',
  maxWind: '最大',
  weatherLabel:
    '{{symbol}}、{{temperature}}、最高{{high}}、最低{{low}}、最大風速 {{direction}} {{wind}}',
  labelSeparator: '、',
  unlisted: '掲載終了',
  unlistedMessage: 'このゴルフ場の予報は終了しました。',
  remove: '外す',
  edit: {
    start: 'マイコースを編集',
    title: '編集',
    hint: '右のつまみをドラッグして並べ替えます。',
    remove: '{{name}}をマイコースから外す',
    position: '{{name}}、{{total}}件中{{position}}番目',
    moveUp: '上へ移動',
    moveDown: '下へ移動',
  },
};
