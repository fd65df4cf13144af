import { atRest, expect, test } from './support/app';

const REFERENCE = / \d+:\d+/;

async function study(app, path, tab = 'Commentary') {
  await app.open(`/read/${path}`);
  await app.tap('Commentary');
  await expect(app.control(tab, 'tab')).toBeInViewport({ ratio: 1 });
  await topOf(app.sheet);
  await app.tab(tab);
}

/** Where an element is on the screen, once it has stopped moving. */
function topOf(element) {
  return atRest(async () => Math.round((await element.boundingBox()).y), 300);
}

/** Playwright's own way would also scroll what clips the sheet, as no finger can. */
async function scrollTo(element) {
  await topOf(element);
  await element.evaluate((found) => found.scrollIntoView({ block: 'nearest' }));
}

/** Follows a control to Read, and expects "Back to" to put it back where it was. */
async function expectWayBack(app, control, label) {
  await scrollTo(control);
  const top = await topOf(control);
  await control.click();
  await app.tap(`Back to ${label}`);
  await expect.poll(() => topOf(control)).toBeCloseTo(top, -1);
}

async function showLastReference(app) {
  const reference = app.control(REFERENCE, 'link').last();
  await scrollTo(reference);
  await reference.click();
  return app.control(/^Open /);
}

test('the toolbar opens the commentary at the top verse’s section', async ({ app }) => {
  await study(app, 'WEB/PSA/119/150');
  await expect(app.control(/^Read Psalm 119:145/)).toBeInViewport();
});

test('a verse low on the page is brought above the sheet', async ({ app }) => {
  await app.open('/read/WEB/ROM/8/28');
  await app.expectAtTop(28);
  await app.tapVerse(32);
  await app.tap('Related');
  const sheetTop = await topOf(app.control('Related', 'tab'));
  await expect.poll(() => topOf(app.verse(32))).toBeLessThan(sheetTop - 150);
});

test('the verse sheet opens the words’ database before a tab is chosen', async ({ app, page }) => {
  await app.open();
  const requested = page.waitForResponse(/words[.\w]*\.db/);
  await app.tapVerse(1);
  expect((await requested).ok()).toBe(true);
});

test('a verse tapped above the sheet becomes its subject', async ({ app }) => {
  await study(app, 'WEB/PSA/23/2', 'Compare');
  await app.tapVerse(3);
  await expect(app.sheet).toContainText('He restoreth my soul');
});

test('the sheet drags to full height by its title', async ({ app, page }) => {
  await study(app, 'WEB/ACT/16/9');
  await page.mouse.move(150, (await topOf(app.sheet)) + 10);
  await page.mouse.down();
  await page.mouse.move(150, 100, { steps: 12 });
  await page.mouse.up();
  await expect(app.control('Half height')).toBeVisible();
  expect(await topOf(app.sheet)).toBeLessThan(100);
});

test('a tab chosen while the sheet is still moving stays chosen', async ({ app }) => {
  await study(app, 'WEB/RUT/1/16');
  await app.tap('Full height');
  await app.control('Compare', 'tab').dispatchEvent('click');
  await topOf(app.sheet);
  await expect(app.sheet).toContainText('Bible in Basic English');
});

test('the commentary keeps its section through a change of text size', async ({ app }) => {
  await study(app, 'WEB/PSA/119/150');
  await app.tap('Settings');
  for (let step = 0; step < 4; step += 1) await app.tap('Font size: increase');
  await app.tap('Back');
  await expect(app.control(/^Read Psalm 119:145/)).toBeInViewport();
});

test('at half height a tab scrolls to its end', async ({ app, page }) => {
  await study(app, 'WEB/ROM/8/28', 'Related');
  await page.getByTestId('related').hover();
  await page.mouse.wheel(0, 5000);
  await expect(app.control(/^Show \d+ more/)).toBeInViewport({ ratio: 1 });
});

test('scrolling on reaches the last section of a long commentary', async ({ app, page }) => {
  await study(app, 'WEB/PSA/119');
  await page.getByTestId('commentary').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.control(/^Read Psalm 119:.*176$/).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('a sheet closed before it has begun to rise is not left behind', async ({ app, page }) => {
  await app.open();
  await app.control('Commentary').evaluate(
    (button) =>
      new Promise((done) => {
        new MutationObserver((_, observer) => {
          const close = document.querySelector('[role=dialog] [aria-label=Close]');
          if (!close) return;
          observer.disconnect();
          close.click();
          done();
        }).observe(document, { childList: true, subtree: true });
        button.click();
      }),
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a range in the commentary scrolls Read to it, and the sheet stays', async ({ app }) => {
  await study(app, 'WEB/PSA/119/145');
  await scrollTo(app.control(/^Read Psalm 119:153/));
  await app.tap(/^Read Psalm 119:153/);
  await expect(app.verse(153)).toBeInViewport();
  await expect(app.control(/^Psalm 119:153/, 'heading')).toBeVisible();
});

test('a range that the WEB prints in another chapter leads there', async ({ app }) => {
  await study(app, 'WEB/ROM/16/23');
  await app.tap(/^Read Romans 16:25/);
  await app.expectChapter('Romans 14');
});

test('Compare says where a translation omits the verse', async ({ app }) => {
  await study(app, 'KJV/ACT/8/37', 'Compare');
  await expect(app.sheet).toContainText('The WEB omits this verse.');
});

test('Related shows five passages at first', async ({ app }) => {
  await study(app, 'WEB/ROM/8/28', 'Related');
  await expect(app.sheet.getByRole('link')).toHaveCount(5);
});

test('Related shows as many more as it offers', async ({ app }) => {
  await study(app, 'WEB/ROM/8/28', 'Related');
  const passages = app.sheet.getByRole('link');
  const [rest] = (await app.control(/^Show \d+ more/).innerText()).match(/\d+/);
  await app.tap(/^Show \d+ more/);
  await expect(async () => {
    await passages.last().scrollIntoViewIfNeeded();
    expect(await passages.count()).toBe(5 + Number(rest));
  }).toPass();
});

test('Back to reopens the commentary with its reference still shown', async ({ app }) => {
  await study(app, 'WEB/ACT/16/9');
  await expectWayBack(app, await showLastReference(app), 'Acts 16:9');
});

test('Back to reopens Related at its height and scroll', async ({ app }) => {
  await study(app, 'WEB/ROM/8/28', 'Related');
  await app.tap('Full height');
  await app.tap(/^Show \d+ more/);
  await expectWayBack(app, app.sheet.getByRole('link').nth(12), 'Romans 8:28');
});

test('Back to reopens a word’s verses with their filter', async ({ app }) => {
  await study(app, 'WEB/ROM/8/35', 'Words');
  await app.tap(/^the love:/, 'link');
  await app.tap(/^charity/, 'radio');
  await expectWayBack(app, app.control(/^1 Corinthians 13:1,/, 'link'), 'Word Study G26');
});

test('Back to retraces two looks from the same word', async ({ app }) => {
  await study(app, 'KJV/ROM/8/35', 'Words');
  await app.tap(/^the love:/, 'link');
  await app.tap(/^Matthew 24:12,/, 'link');
  await app.tap('Commentary');
  await app.tab('Words');
  await app.tap(/^the love:/, 'link');
  await app.tap(/^Luke 11:42,/, 'link');
  await app.tap('Back to Word Study G26');
  await expect(app.control('Close')).toHaveCount(1);
  await app.tap('Close');
  await app.expectChapter('Matthew 24');
});

test('Back to reopens a word that was found in the dictionary', async ({ app }) => {
  await app.open();
  await app.tab('Study');
  await app.tap(/^Dictionary,/);
  await app.type('G26');
  await app.tap(/^G26 /, 'link');
  await app.tap(/^charity/, 'radio');
  await expectWayBack(app, app.control(/^1 Corinthians 13:1,/, 'link'), 'Word Study G26');
});

test('Back to reopens a chapter’s map', async ({ app }) => {
  await study(app, 'WEB/ACT/16/9');
  await app.tap(/^Map: Paul’s first/);
  await expect(app.sheet).toBeHidden();
  await expectWayBack(app, await showLastReference(app), 'Paul’s first and second journeys');
});

test('a map reopened by Back to still has the sheet behind it', async ({ app }) => {
  await study(app, 'WEB/ACT/16/9');
  await app.tap(/^Map: Paul’s first/);
  await expect(app.sheet).toBeHidden();
  await (await showLastReference(app)).click();
  await app.tap(/^Back to Paul’s first/);
  await app.tap('Back');
  await expect(app.control(/^Read Acts 16:6/)).toBeInViewport();
});

test('Back to reopens a chapter of the commentary by book', async ({ app }) => {
  await app.open();
  await app.tab('Study');
  await app.tap(/^Commentary,/);
  await app.tap('Ruth');
  await app.tap('Next: Ruth 1');
  await expectWayBack(app, await showLastReference(app), 'Commentary on Ruth 1');
});

test('Back to returns to a devotional', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 8, 12));
  await app.open();
  await app.tab('Today');
  const title = page.getByTestId('devotional').getByRole('heading').first();
  while ((await topOf(title)) && (await app.control(REFERENCE, 'link').count()) === 0)
    await app.tap('Next day');
  await expectWayBack(app, await showLastReference(app), await title.innerText());
});

for (const [tab, shown] of [
  ['Commentary', 'Unlock all of Lampleaf'],
  ['Compare', 'Bible in Basic English'],
  ['Related', '2 Timothy 1:9'],
  ['Words', 'Unlock all of Lampleaf'],
]) {
  test(`while locked, ${tab} shows "${shown}"`, async ({ app }) => {
    await study(app, 'WEB/ROM/8/28?purchase=locked', tab);
    await expect(app.sheet).toContainText(shown);
  });
}
