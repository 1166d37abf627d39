import type { ConsoleMessage, Page } from '@playwright/test';

import { API_URL } from './addresses';

// react-native-svg-charts passes its own props on to the DOM, which a development build reports.
const CHART_WARNING_PATTERN =
  /(non-boolean attribute|prop on a DOM element).* (animate|animationDuration|renderPlaceholder)\b/is;

/** Returns a list that receives the page's uncaught errors and console errors. */
export function collectBrowserErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' || isFailedApiRequest(message)) return;
    if (!CHART_WARNING_PATTERN.test(message.text())) errors.push(message.text());
  });
  return errors;
}

/** Chromium logs every failed request, including those that tests provoke and the app handles. */
function isFailedApiRequest(message: ConsoleMessage): boolean {
  const text = message.text();
  if (text.startsWith('Failed to load resource')) return message.location().url.startsWith(API_URL);
  return text.startsWith(`WebSocket connection to '${API_URL.replace('http', 'ws')}`);
}
