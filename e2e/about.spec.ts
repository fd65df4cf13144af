import { expect, test } from './support/app';

test('the privacy policy can be read from About', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap('About');
  await app.tap('Privacy policy');
  await expect(app.text(/^Lampleaf collects nothing about you/)).toBeVisible();
});
