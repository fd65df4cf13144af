import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap(/choose a chapter/);
});

test('the picker opens a chapter from its grids', async ({ app }) => {
  await app.tap('Ruth');
  await app.tap('Ruth 4');
  await expect(app.verse(1)).toContainText('Now Boaz went up to the gate');
});

test('the picker opens a typed reference', async ({ app, page }) => {
  await app.type('rom 8 28');
  await page.keyboard.press('Enter');
  await app.expectChapter('Romans 8');
  await app.expectAtTop(28);
});

test('the picker says how many chapters a book has', async ({ app }) => {
  await app.type('John 22');
  await expect(app.text('John has 21 chapters.')).toBeVisible();
});

test('words typed in the picker lead to a search that a testament narrows', async ({ app }) => {
  await app.type('Melchizedek');
  await app.tap('Search for “Melchizedek”');
  await expect(app.control(/^Hebrews 5:6/, 'link')).toBeVisible();
  await app.tap('Old Testament', 'radio');
  await expect(app.text('2 verses in the WEB')).toBeVisible();
});

test('search results go on past their first page', async ({ app }) => {
  await app.type('the');
  await app.tap('Search for “the”');
  await expect(async () => {
    await app.scroll(900);
    await expect(app.control(/^Genesis 3:/, 'link').first()).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a reference typed into search opens too', async ({ app }) => {
  await app.type('love');
  await app.tap('Search for “love”');
  await app.control('Search the WEB', 'searchbox').fill('John 3:16');
  await app.tap('Open John 3:16');
  await app.expectAtTop(16);
});
