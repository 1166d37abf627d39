export const articles = {
  filters: {
    all: 'すべて',
    partner_review: '提携レビュー',
    column: 'コラム',
    gear: 'ギア',
    report: 'レポート',
  },
  // A dayjs format.
  dateFormat: 'YYYY年M月D日',
  readingTime: '約{{minutes}}分で読めます',
  emptyTitle: 'まだ記事がありません',
  emptyMessage: '公開されると、ここに表示されます。',
  emptyCategoryMessage: 'このカテゴリーの記事は、まだ公開されていません。',
  showAll: 'すべての記事を見る',
  reload: '更新する',
  nextPageFailed: '続きを読み込めませんでした。',
  source: '出典',
  openSource: '元の記事を読む',
  readNext: '続けて読む',
  imageUnavailable: '画像を表示できません',
  notFoundTitle: 'この記事は読めません',
  notFoundMessage: 'リンクが古いか、掲載が終了しました。',
};
