import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '@/stores/toast';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Opens an http(s) `url` in the browser and ignores every other scheme. */
export function openWebLink(url: string): void {
  if (!isWebUrl(url)) return;
  openURL(url).catch(() => showToast({ tone: 'error', message: t('common.linkFailed') }));
}
