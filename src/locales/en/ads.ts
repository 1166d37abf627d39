import type { ads as ja } from '../ja/ads';

export const ads: typeof ja = { mark: 'Ad', accessibilityLabel: 'Ad: {{text}}' };
