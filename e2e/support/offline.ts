import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import { expect, type Page } from '@playwright/test';
import { storedOn } from './phone.ts';

/** Waits until the offline cache, opened with the keychain's key, holds each of these texts. */
export async function untilCached(page: Page, ...texts: string[]) {
  await expect(async () => {
    const stored = await storedOn(page);
    const cipher = managedNonce(xchacha20poly1305)(
      hexToBytes(JSON.parse(stored['keychain.cacheKey'])),
    );
    const shelves = ['overview', 'history'].map((name) =>
      bytesToUtf8(cipher.decrypt(hexToBytes(stored[`storage.cache.${name}`]))),
    );

    for (const text of texts) expect(shelves.join()).toContain(text);
  }).toPass();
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
