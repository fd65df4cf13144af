import { expect, test } from './support/app';

const PICKER = /choose a chapter/;

async function openPicker(app, path?) {
  await app.open(path);
  await app.tap(PICKER);
}

test('the picker opens a chapter from its grids', async ({ app }) => {
  await openPicker(app);
  await app.tap('Ruth');
  await app.tap('Ruth 4');
  await expect(app.verse(1)).toContainText('Now Boaz went up to the gate');
});

test('the picker opens at the book being read', async ({ app }) => {
  await openPicker(app, '/read/WEB/PHM/1');
  await expect(app.control('Philemon')).toBeInViewport({ ratio: 1 });
  await expect(app.control('New Testament', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('the chapters open at Psalm 119', async ({ app }) => {
  await openPicker(app, '/read/WEB/PSA/119');
  await app.tap('Psalms');
  await expect(app.control('Psalm 119')).toBeInViewport({ ratio: 1 });
});

test('going back from the chapters returns to their book', async ({ app }) => {
  await openPicker(app);
  await app.tap('Revelation');
  await app.tap('Back');
  await expect(app.control('Revelation')).toBeInViewport();
});

test('each Testament is one tap away', async ({ app }) => {
  await openPicker(app);
  await app.tap('New Testament', 'tab');
  await expect(app.control('Romans')).toBeInViewport();
  await app.tap('Old Testament', 'tab');
  await expect(app.control('Genesis')).toBeInViewport();
});

for (const width of [320, 360]) {
  test(`each book's name fits one line at ${width} wide`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 640 });
    await openPicker(app, '/read/WEB/2CO/1');
    const names = page.getByTestId('books').getByRole('button').locator('[dir]');
    await expect(names).toHaveCount(66);
    const broken = await names.evaluateAll((all) =>
      all
        .filter((name) => name.clientHeight > 20 || name.scrollWidth > name.clientWidth)
        .map((name) => name.textContent),
    );
    expect(broken).toEqual([]);
  });
}

test('a recent place is in view after a restart, and reopens', async ({ app, page }) => {
  await openPicker(app, '/read/WEB/MRK/4/26');
  await app.type('rev 21');
  await page.keyboard.press('Enter');
  await app.expectChapter('Revelation 21');
  await openPicker(app);
  await expect(app.control('Mark 4:26')).toBeInViewport();
  await app.tap('Mark 4:26');
  await app.expectChapter('Mark 4');
  await app.expectAtTop(26);
});

test('the picker opens a typed reference', async ({ app, page }) => {
  await openPicker(app);
  await app.type('rom 8 28');
  await page.keyboard.press('Enter');
  await app.expectChapter('Romans 8');
  await app.expectAtTop(28);
});

test('a reference that two books have offers both', async ({ app }) => {
  await openPicker(app);
  await app.type('Jud 6');
  await expect(app.control('Open Jude 1:6')).toBeVisible();
  await app.tap('Open Judges 6');
  await app.expectChapter('Judges 6');
});

test('a typed reference follows its words in the WEB', async ({ app }) => {
  await openPicker(app);
  await app.type('Romans 16:25');
  await expect(app.text('The WEB has Romans 16:25 at Romans 14:24.')).toBeVisible();
  await app.tap('Open Romans 16:25');
  await app.expectChapter('Romans 14');
  await expect(app.verse(24)).toBeInViewport();
});

test('a typed reference that the WEB omits says so', async ({ app }) => {
  await openPicker(app);
  await app.type('Acts 8:37');
  await expect(app.text('The WEB omits Acts 8:37. The KJV has it.')).toBeVisible();
});

test('the picker says how many chapters a book has', async ({ app }) => {
  await openPicker(app);
  await app.type('John 22');
  await expect(app.text('John has 21 chapters.')).toBeVisible();
});
