import type { Page } from '@playwright/test';

const IGNORED_CONSOLE_ERRORS = [
  // Chromium logs every refused or interrupted request.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-modal subscribes to Android's back button on every platform.
  /^BackHandler is not supported on web/,
];

/** Appends the page's exceptions, console errors and 500 responses to `errors`. */
export function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isIgnored = IGNORED_CONSOLE_ERRORS.some(pattern =>
      pattern.test(text),
    );
    if (message.type() === 'error' && !isIgnored) {
      errors.push(text);
    }
  });
  page.on('response', response => {
    if (response.status() === 500) {
      errors.push(`${response.url()} returned 500`);
    }
  });
}
