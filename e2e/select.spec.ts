import { expect, test } from './support/app';

async function selectLove(app) {
  await app.open('/read/WEB/1CO/13/4');
  await app.expectAtTop(4);
  await app.tapVerse(4);
  await app.tapVerse(8);
  await expect(app.control('1 Corinthians 13:4–8', 'heading')).toBeInViewport();
}

test('tapping a second verse selects all between', async ({ app }) => {
  await selectLove(app);
  expect(await app.tintedVerses()).toEqual([4, 5, 6, 7, 8]);
});

test('tapping an end takes that verse off', async ({ app }) => {
  await selectLove(app);
  await app.tapVerse(8);
  await expect(app.control('1 Corinthians 13:4–7', 'heading')).toBeVisible();
});

test('one tap highlights the whole selection', async ({ app }) => {
  await selectLove(app);
  await app.tap('Highlight green', 'radio');
  await expect(app.sheet).toHaveCount(0);
  await expect.poll(app.tintedVerses).toEqual([4, 5, 6, 7, 8]);
});

test('Remove clears the selected verses and no others', async ({ app }) => {
  await selectLove(app);
  await app.tap('Highlight green', 'radio');
  await app.tapVerse(5);
  await app.tapVerse(6);
  await app.tap('Remove');
  await expect.poll(app.tintedVerses).toEqual([4, 7, 8]);
});

test('Share sends the passage with its reference', async ({ app, page }) => {
  let shared;
  page.on('dialog', (dialog) => {
    shared = dialog.message();
    return dialog.dismiss();
  });
  await selectLove(app);
  await app.tap('Share');
  await expect
    .poll(() => shared)
    .toMatch(/\nLove is patient.*done away with\.\n1 Corinthians 13:4–8 \(WEB\)$/);
});

test('Play starts from the selection', async ({ app }) => {
  await app.open('/read/WEB/PSA/23?voice=silent');
  await app.verse(4).click();
  await app.tap('Read aloud');
  await expect(app.control(/^Psalm 23:4,/)).toBeVisible({ timeout: 5000 });
});

test('a chapter’s last verse is lifted above its sheet', async ({ app }) => {
  await app.open('/read/WEB/MAT/11/30');
  await app.verse(30).click();
  await expect(app.control('Words')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const [verse, sheet] = [await app.verse(30).boundingBox(), await app.sheet.boundingBox()];
    expect(verse.y + verse.height).toBeLessThan(sheet.y);
  }).toPass();
});

test('a sheet closes when the page is turned under it', async ({ app }) => {
  await app.open();
  await app.tapVerse(2);
  await expect(app.sheet).toBeVisible();
  await app.swipe(340, 60);
  await app.expectChapter('Genesis 2');
  await expect(app.sheet).toHaveCount(0);
  expect(await app.tintedVerses()).toEqual([]);
});

test('a link closes the sheet of the chapter that it leaves', async ({ app, page }) => {
  await app.open();
  await app.tapVerse(2);
  await expect(app.sheet).toBeVisible();
  await page.evaluate(() => {
    history.pushState(null, '', '/read/WEB/JHN/3');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(app.verse(1)).toContainText('Nicodemus');
  await expect(app.sheet).toHaveCount(0);
  expect(await app.tintedVerses()).not.toContain(2);
});

test('a double tap on a verse leaves it selected', async ({ app }) => {
  await app.open();
  await app.verse(2).dblclick();
  await expect(app.control('Genesis 1:2', 'heading')).toBeInViewport();
});

test('a verse’s footnotes are in its sheet and not on the page', async ({ app, page }) => {
  await app.open('/read/WEB/JHN/3/16');
  await app.verse(16).click();
  await expect(app.sheet).toContainText('only begotten');
  await expect(page.getByTestId('page')).not.toContainText('only begotten');
});
