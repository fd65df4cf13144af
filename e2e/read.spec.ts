import { expect, test } from './support/app';

test('acceptance 1: a fresh install opens at Genesis 1 in the WEB, with no notes', async ({
  app,
}) => {
  await app.open();
  await app.expectChapter('Genesis 1');
  await expect(app.control('World English Bible, choose a translation')).toHaveText('WEB');
  await expect(app.verse(1)).toContainText(
    'In the beginning, God created the heavens and the earth.',
  );
  await app.tab('Notes');
  await expect(app.text('No notes or highlights yet — tap any verse to start.')).toBeVisible();
});

test('a link lands on a verse in the middle of a long paragraph', async ({ app }) => {
  await app.open('/read/ASV/GEN/24/42');
  await app.expectAtTop(42);
  await expect(app.verse(42).locator('..')).toContainText(
    /Then shalt thou be clear.*I came this day.*I am standing by the fountain/i,
  );
});

test('a bad link gets a toast and leaves the reader where they were', async ({ app }) => {
  await app.open('/read/KJV/JHN/3/16');
  await app.expectAtTop(16);
  await app.open('/read/KJV/JHN/99/1');
  await expect(app.text('That link does not lead to a passage.')).toBeInViewport();
  await app.expectChapter('John 3');
  await app.expectAtTop(16);
});

test('a full disk says so, and Retry opens the text', async ({ app, page }) => {
  await page.goto('/?disk=full');
  await expect(app.text('Your phone is out of space')).toBeVisible();
  await app.tap('Retry');
  await expect(app.verse(1)).toContainText('In the beginning');
});

test('swiping turns chapters across books, and back', async ({ app }) => {
  await app.open('/read/WEB/MAL/4');
  await app.swipe(340, 60);
  await app.expectChapter('Matthew 1');
  await expect(app.verse(1)).toBeInViewport({ ratio: 1 });
  await app.swipe(60, 340);
  await app.expectChapter('Malachi 4');
});

test('the next chapter is drawn before a swipe begins', async ({ app }) => {
  await app.open('/read/WEB/MAL/4');
  await expect(app.text('The book of the genealogy of Jesus Christ')).toBeAttached();
});

test('Revelation 22 has no next chapter', async ({ app }) => {
  await app.open('/read/WEB/REV/22');
  await app.swipe(340, 60);
  await app.swipe(60, 340);
  await app.expectChapter('Revelation 21');
});

test('Copy gives the verse with its reference and translation', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/read/KJV/PSA/23');
  await app.verse(1).click();
  await app.tap('Copy');
  await expect(app.text('Copied Psalm 23:1')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^The LORD is my shepherd; I shall not want\.\r?\nPsalm 23:1 \(KJV\)$/,
  );
});

test('a screen reader can act on each verse', async ({ app }) => {
  await app.open('/read/WEB/PSA/117?screenReader=on');
  await app.tap(/^Verse 2\. For his loving kindness/);
  await expect(app.control('Psalm 117:2', 'heading')).toBeVisible();
});

test('a screen reader can turn the chapter', async ({ app }) => {
  await app.open('/read/WEB/PSA/117?screenReader=on');
  await app.tap('Next: Psalm 118');
  await app.expectChapter('Psalm 118');
});

test('the first launch follows the phone’s dark theme', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open();
  await app.tap('Settings');
  await expect(app.control('Dark', 'radio')).toBeChecked();
});

test('a chapter ends with a way to the one before', async ({ app }) => {
  await app.open('/read/WEB/PSA/117');
  await app.tap('Previous: Psalm 116');
  await expect(app.control('Psalm 116', 'heading')).toBeInViewport();
});

test('the hint that verses can be tapped is given once', async ({ app }) => {
  await app.open();
  await expect(app.text(/^Tap a verse/)).toBeVisible();
  await app.open();
  await expect(app.text(/^Tap a verse/)).toHaveCount(0);
});

for (const [path, label, shown] of [
  ['KJV/1TH/5', '1 Thessalonians 5', /^1 Thess\.? 5/],
  ['KJV/2CH/36', '2 Chronicles 36', /^2 Chr 36/],
  ['WEB/SNG/8', 'Song of Solomon 8', /^Song 8/],
]) {
  test(`at 320 wide the title shortens ${label} to one line`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open(`/read/${path}`);
    const title = app.control(`${label}, choose a chapter`).getByText(shown);
    await expect(title).toHaveCSS('font-size', '15px');
    expect((await title.boundingBox()).height).toBeLessThan(30);
  });
}
