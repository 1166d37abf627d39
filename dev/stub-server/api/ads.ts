export function getAds(): unknown[] {
  return [];
}
