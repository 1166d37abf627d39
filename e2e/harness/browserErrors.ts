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
    if (message.type() !== 'error' || isExpectedRequestFailure(message)) return;
    if (!CHART_WARNING_PATTERN.test(message.text()))
      errors.push(`${message.text()} (${message.location().url})`);
  });
  return errors;
}

/** Chromium logs every failed request: API faults that tests provoke, and its own for a favicon. */
function isExpectedRequestFailure(message: ConsoleMessage): boolean {
  const text = message.text();
  if (text.startsWith('Failed to load resource')) {
    const { url } = message.location();
    return url.startsWith(API_URL) || url.endsWith('/favicon.ico');
  }
  return text.startsWith(`WebSocket connection to '${API_URL.replace('http', 'ws')}`);
}
