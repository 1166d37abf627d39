import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '@/stores/toast';

/** Opens an http(s) `url` in the browser and ignores every other scheme. */
export function openWebLink(url: string): void {
  if (!/^https?:\/\//i.test(url)) return;
  openURL(url).catch(() => showToast({ tone: 'error', message: t('common.linkFailed') }));
}
