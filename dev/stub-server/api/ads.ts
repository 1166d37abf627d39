import type { Ad } from '../../../src/api/ads';
import type { ApiRequest } from './request';

const REMAINING_RUN_MS = 7 * 24 * 60 * 60 * 1000;

export function getAds({ baseUrl, now }: ApiRequest): Ad[] {
  return [
    {
      id: '1',
      imageUrl: `${baseUrl}/media/sponsor-banner.webp`,
      altText: 'スポンサーバナーの見本',
      linkUrl: 'https://example.com/',
      endsAt: new Date(now + REMAINING_RUN_MS).toISOString(),
    },
  ];
}
