import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

const SCREENSHOT_FOLDER = join(import.meta.dirname, '../screenshots');

/** Waits for a sign of a screen, saves its picture, and holds it to WCAG 2.2 AA. */
export async function inspect(name: string, sign: Locator) {
  const page = sign.page();
  await expect(sign.first()).toBeVisible();

  await page.screenshot({ path: join(SCREENSHOT_FOLDER, `${name}.png`), animations: 'disabled' });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, name).toEqual([]);
}
