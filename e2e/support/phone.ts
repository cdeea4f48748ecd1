import type { Page } from '@playwright/test';

export async function setAppState(page: Page, state: 'background' | 'active') {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

/** All that the phone's storage and keychain hold. */
export function storedOn(page: Page) {
  return page.evaluate(() => Object.fromEntries(Object.entries(localStorage)));
}
