import { type Page, test as base, expect } from '@playwright/test';

/** The preview, as a user handles it. */
function drive(page: Page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const verseParts = (number) => page.getByTestId('page').getByTestId(`verse-${number}`);
  const verse = (number) => verseParts(number).first();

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

    /** In steps, as a finger does. One leap would land among rows that have only estimated heights. */
    async scroll(distance) {
      await page.mouse.move(195, 500);
      for (let moved = 0; moved < distance; moved += 100) {
        await page.mouse.wheel(0, 100);
        await page.waitForTimeout(50);
      }
    },

    expectChapter: (label) => expect(control(`${label}, choose a chapter`)).toBeVisible(),

    /** The verse begins within the page's first three lines of text, or just under its heading. */
    async expectAtTop(number) {
      const linesDown = () =>
        verseParts(number).evaluateAll((parts) => {
          // The list recycles its rows, so a verse's first line need not be its first element.
          const [element] = parts.sort(
            (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          );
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
