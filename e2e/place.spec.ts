import { expect, test } from './support/app';

for (const [name, path, verse] of [
  ['Psalm 119:105', 'PSA/119', 105],
  ['Acts 7:30', 'ACT/7', 30],
]) {
  test.describe(name, () => {
    test.beforeEach(async ({ app }) => {
      await app.open(`/read/WEB/${path}/${verse}`);
      await app.expectAtTop(verse);
    });

    test('stays at the top after a relaunch', async ({ app }) => {
      await app.open();
      await app.expectAtTop(verse);
    });

    test('stays at the top in each translation', async ({ app }) => {
      for (const translation of [/^King James/, /^American/, /^Bible in Basic/]) {
        const before = await app.verse(verse + 1).textContent();
        await app.tap(/choose a translation/);
        await app.tap(translation, 'radio');
        await expect(app.verse(verse + 1)).not.toHaveText(before);
        await app.expectAtTop(verse);
      }
    });

    test('stays at the top at 14 pt and at 28 pt', async ({ app }) => {
      for (const [button, taps] of [
        ['Font size: decrease', 4],
        ['Font size: increase', 14],
      ]) {
        await app.tap('Settings');
        for (let tap = 0; tap < taps; tap += 1) await app.tap(button);
        await expect(app.control(button)).toBeDisabled();
        await app.tap('Back');
        await app.expectAtTop(verse);
      }
    });

    test('stays at the top in another theme', async ({ app }) => {
      await app.tap('Settings');
      await app.tap('Dark', 'radio');
      await app.tap('Back');
      await app.expectAtTop(verse);
    });
  });
}

test('a verse reached by scrolling is restored at launch', async ({ app, page }) => {
  const savedVerse = () =>
    page.evaluate(() => JSON.parse(localStorage.position ?? '{}').verse ?? 1);
  await app.open();
  await app.scroll(1500);
  await expect.poll(savedVerse).toBeGreaterThan(12);
  await expect(app.verse(await savedVerse())).toBeInViewport();
  await app.open();
  expect(await savedVerse()).toBeGreaterThan(12);
  await app.expectAtTop(await savedVerse());
});

test('KJV Acts 8:37 becomes verse 36 in the WEB', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open('/read/KJV/ACT/8/37');
  await app.tap(/choose a translation/);
  await app.tap(/^World English/, 'radio');
  await expect(app.verse(37)).toHaveCount(0);
  await app.expectAtTop(36);
});

test('one tap returns from a jump', async ({ app }) => {
  await app.open('/read/WEB/ACT/7/30');
  await app.tab('Study');
  await app.tap(/^Search,/);
  await app.type('"Jesus wept"');
  await app.tap(/^John 11:35/, 'link');
  await app.expectAtTop(35);
  await app.tap('Back to Acts 7:30');
  await app.expectChapter('Acts 7');
  await app.expectAtTop(30);
});

test('after landing, each paragraph follows the last with no overlap or hole', async ({ app }) => {
  await app.open('/read/WEB/ROM/8/28');
  await app.expectAtTop(28);
  const [above, below] = [await app.verse(30).boundingBox(), await app.verse(31).boundingBox()];
  expect(below.y - above.y - above.height).toBeCloseTo(18, -1);
});

test('a chapter’s last verse lands clear of the way back', async ({ app }) => {
  await app.open('/read/WEB/MAT/11/30');
  const button = await app.control(/^Back to/).boundingBox();
  await expect
    .poll(() => app.verse(30).evaluate((verse) => verse.getBoundingClientRect().bottom))
    .toBeLessThan(button.y);
});

test('the text holds still while the rest of a long chapter is drawn around it', async ({
  app,
}) => {
  await app.open('/read/KJV/PSA/119/105');
  await app.tap('Strong’s numbers', 'switch');
  await expect(app.control(/^Verse 105\./)).toBeInViewport();
  const landed = await app.verse(105).boundingBox();
  await expect(app.control(/^Verse 1\./)).toBeAttached({ timeout: 60_000 });
  expect((await app.verse(105).boundingBox()).y).toBeCloseTo(landed.y, -1);
});

test('a long chapter’s last verse is in view once all of it is drawn', async ({ app }) => {
  await app.open('/read/WEB/PSA/119/176');
  await expect(app.verse(1)).toBeAttached();
  await expect(app.verse(176)).toBeInViewport({ ratio: 1 });
});

test('after three search results, the way back leads to the place being read', async ({ app }) => {
  await app.open('/read/WEB/MRK/4/26');
  await app.tab('Study');
  await app.tap(/^Search,/);
  await app.type('hyssop');
  for (const result of [/^Exodus 12:22/, /^Leviticus 14:4\b/, /^Leviticus 14:6/]) {
    await app.tap(result, 'link');
    await expect(app.control('Back to Mark 4:26')).toBeVisible();
    await app.tab('Study');
  }
});

test('the way back goes once the reader has read on', async ({ app }) => {
  await app.open('/read/WEB/MRK/4');
  await expect(app.control(/^Back to/)).toBeVisible();
  await app.scroll(1800);
  await expect(app.control(/^Back to/)).toHaveCount(0);
});

test('an omitted verse is said to be so, and its neighbour is not tinted', async ({ app }) => {
  await app.open('/read/ASV/JHN/5/4');
  await expect(app.text('John 5:4 is omitted from the ASV. The KJV has it.')).toBeVisible();
  await app.expectAtTop(3);
  expect(await app.tintedVerses()).toEqual([]);
});

test('the notice of an omitted verse opens it in the KJV', async ({ app }) => {
  await app.open('/read/WEB/ACT/8/37');
  await app.tap(/The KJV has it/);
  await expect(app.verse(37)).toBeInViewport();
});

test('switching translation follows the doxology of Romans to its chapter', async ({ app }) => {
  await app.open('/read/KJV/ROM/16/25');
  await app.tap(/choose a translation/);
  await app.tap(/^World English/, 'radio');
  await app.expectChapter('Romans 14');
  await expect(app.verse(24)).toBeInViewport();
});

test('a commentary range that scrolls the page moves the place too', async ({ app }) => {
  await app.open('/read/WEB/PSA/119');
  await app.tap('Commentary');
  await app.tap(/Psalm 119:17–24/);
  await app.expectAtTop(17);
  await app.open();
  await app.expectAtTop(17);
});

test('after Today’s passage and a restart, the picker leads back to Mark', async ({ app }) => {
  await app.open('/read/WEB/MRK/4/26');
  await app.tab('Today');
  await app.tap('Read passage');
  await app.open();
  await app.tap(/choose a chapter/);
  await app.tap(/Mark 4:26/);
  await app.expectAtTop(26);
});
