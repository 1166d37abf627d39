export const history = {
  emptyTitle: '履歴はまだありません',
  emptyMessage: '予報を見たゴルフ場や市区町村が、新しい順にここに並びます。',
  emptyAction: '場所を探す',
  hint: '左にスワイプすると1件ずつ削除できます。',
  remove: '削除',
  removed: '履歴から削除しました',
  clear: 'すべて削除',
  clearTitle: '履歴をすべて削除しますか？',
  clearMessage: 'この操作は元に戻せません。マイコースはそのまま残ります。',
  clearConfirm: '履歴を削除',
};
