export const route = {
  label: 'ルート',
  unknownEntrance: '入口が未登録のため、コースの中心へ案内します',
  failed: '地図アプリを開けませんでした。',
};
