export const settings = {
  displaySection: '表示',
  windUnit: '風速',
  tempUnit: '気温',
  defaultStep: '予報の間隔',
  language: '言語',
  languages: { system: '自動', ja: '日本語', en: 'English' },
  aboutSection: 'このアプリについて',
  version: 'バージョン {{version}}',
  dataSection: 'データ',
  dataNote: 'アカウントはありません。マイコースや履歴は、この端末に保存されます。',
  deletion: {
    action: '端末のデータを削除',
    title: '端末のデータを削除しますか？',
    message:
      'マイコース、履歴、ラウンドの予定、登録したホール、保存した予報と読み物、設定をすべて削除します。この操作は元に戻せません。',
    confirm: 'すべて削除する',
    succeeded: '端末のデータを削除しました',
    failed: '一部のデータを削除できませんでした。もう一度お試しください。',
  },
  licences: {
    title: 'ライセンス',
    dataSection: 'データの出典',
    fontSection: 'フォント',
    librarySection: 'ライブラリ',
    fullText: 'ライセンスの全文',
    credits: {
      forecasts: {
        title: '天気予報',
        text: 'Open-Meteo.com が提供する気象庁（MSM）と ECMWF（IFS）の数値予報を、時間ごとに集計するなど加工して表示しています。',
      },
      observations: {
        title: 'アメダス・雨雲レーダー',
        text: '出典：気象庁ホームページ。気象庁の情報を加工して作成。',
      },
      courses: {
        title: 'ゴルフ場とホール',
        text: '© OpenStreetMap contributors。一部の名称と位置は Wikidata（CC0）によります。ゴルフ場の一覧には ODbL が適用されます。\n未掲載のゴルフ場や、閉鎖済みのゴルフ場があります。ホールの配置は一部のコースのみです。英語名と一部の名称・読みは AI によるものです。',
      },
      addresses: {
        title: 'ゴルフ場の所在地',
        text: '国土地理院、「国土数値情報（行政区域データ）」（国土交通省）を加工して作成。',
      },
      readings: { title: 'ゴルフ場名の読み', text: '一部は SudachiDict を使って生成しています。' },
      municipalities: {
        title: '市区町村のコードと名称',
        text: '「全国地方公共団体コード」（総務省）を加工して作成。local-gov-code-jp © 2018 ELASTIC Consultants Inc.',
      },
      offices: {
        title: '市区町村の読みと役所の位置',
        text: 'localgovjp（Code for FUKUI）。一部の位置は「地方公共団体の位置データ」（アマノ技研）によります。',
      },
      englishNames: {
        title: '市区町村の英語名',
        text: '気象庁ホームページを加工して作成（公共データ利用規約 第1.0版）。「Geolonia 住所データ」を加工して作成。',
      },
      maps: { title: '地図', text: 'Google マップ。地図データの提供元は各地図上に表示されます。' },
      icons: { title: 'アイコン', text: 'Material Design Icons（Pictogrammers）' },
    },
  },
};
