import { expect, test } from './support/app';

test('acceptance 10: the commentary opens on the current chapter', async ({ app }) => {
  await app.open('/read/WEB/LEV/13');
  await app.tap('Commentary');
  await expect(app.sheet).toContainText('Leviticus 13:1');
  await expect(app.sheet).toContainText('tsaraat');
});

async function readOnTo(app, chapter) {
  await expect(async () => {
    await app.scroll(1500);
    expect(await app.control(`Next: ${chapter}`).count()).toBe(1);
  }).toPass({ intervals: [0] });
  await app.tap(`Next: ${chapter}`);
}

async function readOnFromObadiah(app) {
  await app.open();
  await app.tab('Study');
  await app.tap(/^Commentary,/);
  await app.tap('Obadiah');
  for (const next of ['Obadiah 1', 'Jonah 1']) await readOnTo(app, next);
}

test('in the commentary by book, Next opens the chapter that it names', async ({ app }) => {
  await readOnFromObadiah(app);
  await expect(app.control('Commentary on Jonah 1', 'heading')).toBeVisible();
});

test('after reading on, the list of books is two Backs away', async ({ app }) => {
  await readOnFromObadiah(app);
  await readOnTo(app, 'Jonah 2');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.control('Revelation')).toBeVisible();
});

test('a chapter of the commentary leads to its own book’s introduction', async ({ app }) => {
  await readOnFromObadiah(app);
  await app.tap('About Jonah');
  await expect(app.control('Commentary on Jonah', 'heading')).toBeVisible();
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
