import { expect, test } from './support/fixtures.ts';

test('Add money copies the IBAN', async ({ page, context, app, anna }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.enterAs(anna);

  await app.tap('Add money', 'Copy IBAN');

  await expect(app.button('IBAN copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    (await anna.overview()).iban,
  );
});

test('a top-up that is cancelled, expires or fails adds nothing', async ({ app, anna }) => {
  await app.enterAs(anna);

  const results = { Cancel: 'cancelled', 'Let it expire': 'expired', 'Let it fail': 'failed' };
  for (const [choice, result] of Object.entries(results)) {
    await app.startTopup('100');
    await app.endCheckout(choice);
    await expect(app.heading(`Top-up ${result}`)).toBeVisible();
    await app.tap('Done');
  }

  await app.openTab('Activity');
  await expect(app.text('No transactions yet')).toBeVisible();
});

test('a slow provider is waited for, for two minutes, and the money still arrives', async ({
  page,
  app,
  bank,
  anna,
}) => {
  await app.enterAs(anna);
  await page.clock.install();
  bank.checkout.mode = 'slow';

  await app.startTopup('€ 12,50');
  await app.endCheckout('Pay');
  await expect(app.heading('Waiting for confirmation')).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(app.heading('This is taking longer than usual')).toBeVisible();
  await app.tap('Done');

  bank.checkout.mode = 'normal';
  await bank.advanceBy(2 * 60_000);
  await expect(app.total()).toHaveText('€12.50');
});

test('a provider that is down gives "Top-up unavailable"', async ({ app, bank, anna }) => {
  await app.enterAs(anna);
  bank.checkout.mode = 'down';

  await app.startTopup('100');

  await expect(app.alert('Top-up unavailable')).toContainText('Nothing was taken');
});
