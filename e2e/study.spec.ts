import { expect, test } from './support/app';

test('acceptance 10: the commentary opens on the current chapter', async ({ app }) => {
  await app.open('/read/WEB/LEV/13');
  await app.tap('Commentary');
  await expect(app.sheet).toContainText('Commentary on Leviticus 13');
  await expect(app.sheet).toContainText('tsaraat');
});

test('from a verse, the commentary opens at that verse’s section', async ({ app }) => {
  await app.open('/read/WEB/JHN/3/16');
  await app.expectAtTop(16);
  await app.verse(16).click();
  await app.tap('Commentary');
  await expect(app.control(/^Read John 3:16/)).toBeInViewport();
});

test('tapping a range in the commentary scrolls Read to it', async ({ app }) => {
  await app.open('/read/WEB/JHN/3');
  await app.tap('Commentary');
  await app.tap(/^Read John 3:22/);
  await app.expectAtTop(22);
});

test('a reference in the commentary is a link', async ({ app }) => {
  await app.open('/read/WEB/JHN/3');
  await app.tap('Commentary');
  await app.tap('Numbers 21:8-9', 'link');
  await app.expectChapter('Numbers 21');
  await app.expectAtTop(8);
});

test('the commentary reads straight on into the next book’s introduction', async ({ app }) => {
  await app.open();
  await app.tab('Study');
  await app.tap(/^Commentary,/);
  await app.tap('Ruth');
  for (const next of ['Ruth 1', 'Ruth 2', 'Ruth 3', 'Ruth 4', '1 Samuel 1'])
    await app.tap(`Next: ${next}`);
  await expect(app.control('Commentary on 1 Samuel', 'heading')).toBeVisible();
});

test('acceptance 11: seventeen maps are listed, and each opens and zooms', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open();
  await app.tab('Study');
  const thumbnails = app.control(/^Map: /);
  await expect(thumbnails).toHaveCount(17);
  for (const thumbnail of await thumbnails.all()) {
    await thumbnail.click();
    const picture = app.control(/^Map: /, 'img');
    await expect
      .poll(() => picture.evaluate((image) => Math.max(image.naturalWidth, image.naturalHeight)))
      .toBeGreaterThanOrEqual(2400);
    const { x, y, width, height } = await picture.boundingBox();
    await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 30 });
    await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 1.9);
    await app.tap('Back');
  }
});
