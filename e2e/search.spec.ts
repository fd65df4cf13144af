import { expect, test } from './support/app';

async function searchFromPicker(app, text) {
  await app.tab('Read');
  await app.tap(/choose a chapter/);
  await app.type(text);
  await app.tap(`Search for “${text}”`);
  await expect(app.control('Search the Bible', 'searchbox')).toHaveValue(text);
}

test.beforeEach(({ app }) => app.open());

test('a verse is found by the wording of another translation', async ({ app, page }) => {
  await searchFromPicker(app, 'the Lord is my shepherd');
  const first = page.getByRole('link').first();
  await expect(first).toContainText(/Psalm 23:1.*Yahweh is my shepherd.*KJV The LORD is my/);
  await first.click();
  await app.expectChapter('Psalm 23');
});

test('a passage is found by its name', async ({ app }) => {
  await searchFromPicker(app, 'prodigal son');
  await app.tap('Luke 15:11–32, The prodigal son', 'link');
  await app.expectChapter('Luke 15');
  await app.expectAtTop(11);
});

test('a verse that the WEB omits is found, and says so', async ({ app, page }) => {
  await searchFromPicker(app, 'I believe that Jesus Christ is the Son of God');
  await expect(page.getByRole('link').first()).toContainText(
    /Acts 8:37The WEB omits this verse.KJV And Philip said/,
  );
});

test('a Testament narrows the results', async ({ app }) => {
  await searchFromPicker(app, 'Melchizedek');
  await expect(app.control(/^Hebrews/, 'link').first()).toBeVisible();
  await app.tap('Old Testament', 'tab');
  await expect(app.text('2 verses in the WEB')).toBeVisible();
  await expect(app.control(/^Hebrews/, 'link')).toHaveCount(0);
});

test('results go on past their first page', async ({ app }) => {
  await searchFromPicker(app, 'the');
  await expect(async () => {
    await app.scroll(900);
    await expect(app.control(/^Genesis 3:/, 'link').first()).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('results that grow and shrink with each key break nothing', async ({ app, page }) => {
  await searchFromPicker(app, 'the');
  for (let round = 0; round < 15; round += 1) {
    for (const text of ['the', 'Eubulus', 'love', 'prodigal']) await app.type(text);
  }
  await expect(page.getByRole('link')).toHaveCount(1);
});

test('a typed reference opens', async ({ app }) => {
  await searchFromPicker(app, 'love');
  await app.type('John 3,16');
  await app.tap('Open John 3:16');
  await app.expectAtTop(16);
});

test('Search says how many chapters a book has', async ({ app }) => {
  await searchFromPicker(app, 'love');
  await app.type('ps 200');
  await expect(app.text('Psalms has 150 chapters.')).toBeVisible();
});

test('the same search from the picker replaces what was typed since', async ({ app, page }) => {
  await searchFromPicker(app, 'grace');
  await app.type('mercy');
  await searchFromPicker(app, 'grace');
  await expect(page.getByRole('link').first()).toContainText('grace');
});

test('after two searches, one Back returns to Read and leaves none in Study', async ({ app }) => {
  await searchFromPicker(app, 'grace');
  await searchFromPicker(app, 'mercy');
  await app.tap('Back');
  await app.expectChapter('Genesis 1');
  await app.tab('Study');
  await expect(app.control(/^Search,/)).toBeVisible();
});

test('a search begun in Study goes back to Study', async ({ app }) => {
  await app.tab('Study');
  await app.tap(/^Search,/);
  await app.type('grace');
  await app.tap('Back');
  await expect(app.control(/^Search,/)).toBeVisible();
});

test('the results wait in Study while one of them is read', async ({ app }) => {
  await searchFromPicker(app, 'it is finished');
  await app
    .control(/^John 19:30, When/, 'link')
    .first()
    .click();
  await app.expectChapter('John 19');
  await app.tab('Study');
  await expect(app.control(/^James 1:15/, 'link')).toBeVisible();
});
