import { type Page, test as base, expect } from '@playwright/test';

/** A measurement, once it has come out the same twice running. */
export async function atRest(measure, intervalMs) {
  let value;
  await expect(async () => {
    const before = value;
    value = await measure();
    expect(value).toEqual(before);
  }).toPass({ intervals: [intervalMs] });
  return value;
}

/** The preview, as a user handles it. */
function drive(page: Page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const verse = (number) => page.getByTestId('page').getByTestId(`verse-${number}`).first();

  return {
    control,
    verse,
    sheet: page.getByRole('dialog').last(),
    tap: (name, role?) => control(name, role).last().click(),
    tab: (name) => control(name, 'tab').click(),
    type: (text) => page.getByRole('searchbox').fill(text),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),

    async open(path = '/') {
      await page.goto(path);
      await expect(
        page
          .getByTestId('page')
          .getByTestId(/verse-/)
          .first(),
      ).toBeAttached({ timeout: 60_000 });
    },

    async swipe(from, to) {
      const touch = await page.context().newCDPSession(page);
      const send = (type, touchPoints) =>
        touch.send('Input.dispatchTouchEvent', { type, touchPoints });
      await send('touchStart', [{ x: from, y: 400 }]);
      for (let step = 1; step <= 10; step += 1)
        await send('touchMove', [{ x: from + ((to - from) * step) / 10, y: 400 }]);
      await send('touchEnd', []);
    },

    /** In steps, as a finger does. A negative distance goes back up. */
    async scroll(distance) {
      await page.mouse.move(160, 200);
      for (let moved = 0; moved < Math.abs(distance); moved += 100) {
        await page.mouse.wheel(0, 100 * Math.sign(distance));
        await page.waitForTimeout(50);
      }
    },

    /** On its first words, since the middle of its box may belong to another verse. */
    async tapVerse(number) {
      await expect(page.getByTestId('tap-shield')).toHaveCount(0);
      const { x, y, height } = await verse(number).evaluate((part) =>
        part.getClientRects()[0].toJSON(),
      );
      await page.touchscreen.tap(x + 16, y + Math.min(height / 2, 14));
    },

    /** The verses of the open chapter that have a tint of any kind. */
    tintedVerses: () =>
      page
        .getByTestId('page')
        .getByTestId(/^verse-/)
        .evaluateAll((parts) => {
          const tinted = parts.filter((part) => part.style.backgroundColor);
          return [...new Set(tinted.map((part) => Number(part.dataset.testid.slice(6))))];
        }),

    expectChapter: (label) => expect(control(`${label}, choose a chapter`)).toBeVisible(),

    /** The verse begins within the page's first three lines of text, or just under its heading. */
    async expectAtTop(number) {
      const linesDown = () =>
        verse(number).evaluate((element) => {
          const pageTop = element.closest('[data-testid=page]').getBoundingClientRect().top;
          const { lineHeight } = getComputedStyle(element.querySelector('[dir]') ?? element);
          return Math.floor(
            (element.getClientRects()[0].top - pageTop + 4) / parseFloat(lineHeight),
          );
        });
      await expect(async () => expect([0, 1, 2]).toContain(await linesDown())).toPass({
        timeout: 20_000,
      });
    },
  };
}

/** Every test fails on a console error, or on a request that leaves localhost or carries data. */
export const test = base.extend({
  app: async ({ page, context }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isLocal = hostname === 'localhost' || protocol === 'blob:' || protocol === 'data:';
      if (!isLocal || request.postData()) faults.push(`${request.method()} ${request.url()}`);
    });
    await run(drive(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
