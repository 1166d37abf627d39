export const ads = { mark: '広告', accessibilityLabel: '広告：{{text}}' };
