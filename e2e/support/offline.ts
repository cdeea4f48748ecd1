import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import { expect, type Frame, type Page } from '@playwright/test';
import { storedOn } from './phone.ts';

/** All that the phone keeps, with the offline cache opened by the keychain's key. */
export async function readableOn(page: Page | Frame) {
  const stored = await storedOn(page);
  const cipher = () =>
    managedNonce(xchacha20poly1305)(hexToBytes(JSON.parse(stored['keychain.cacheKey'])));

  return Object.entries(stored)
    .map(([key, value]) =>
      key.startsWith('storage.cache.') ? bytesToUtf8(cipher().decrypt(hexToBytes(value))) : value,
    )
    .join();
}

export async function untilCached(page: Page, ...texts: string[]) {
  for (const text of ['totalCents', ...texts])
    await expect.poll(() => readableOn(page)).toContain(text);
}

/** The browser goes offline only once it has the app's own files, which a phone has installed. */
export async function restartInAirplaneMode(page: Page) {
  await page.route(
    ({ origin }) => origin !== process.env.APP_URL,
    (route) => route.abort(),
  );
  await page.reload({ waitUntil: 'networkidle' });

  await page.context().setOffline(true);
  await page.unrouteAll();
}
