import { expect, test } from './support/app';

async function openElohim(app) {
  await app.open('/read/KJV/GEN/1');
  await app.tap('Strong’s numbers', 'switch');
  await app.verse(1).getByText('God', { exact: true }).click();
}

async function lookUp(app, text) {
  await app.open();
  await app.tab('Study');
  await app.tap(/^Dictionary,/);
  await app.type(text);
}

test('acceptance 6: "God" in Genesis 1:1 opens H430', async ({ app }) => {
  await openElohim(app);
  await expect(app.sheet).toContainText('H430');
  await expect(app.sheet).toContainText('gods in the ordinary sense');
});

test('acceptance 7: the dictionary finds G26', async ({ app }) => {
  await lookUp(app, 'G26');
  await expect(app.control(/^[GH]\d+ /, 'link')).toHaveCount(1);
  await expect(app.control(/^G26 /, 'link')).toContainText('affection or benevolence');
});

test('acceptance 7: the dictionary finds nothing for zzzz', async ({ app }) => {
  await lookUp(app, 'zzzz');
  await expect(app.text('No entry found.')).toBeVisible();
});

test('only the KJV has the Strong’s toggle', async ({ app }) => {
  await app.open();
  await expect(app.control('Strong’s numbers', 'switch')).toHaveCount(0);
});

test('a number in a definition is a link', async ({ app }) => {
  await openElohim(app);
  await app.tap('H433', 'link');
  await expect(app.sheet).toContainText('a deity or the Deity');
});

test('Back returns from a linked entry', async ({ app }) => {
  await openElohim(app);
  await app.tap('H433', 'link');
  await app.tap('Back');
  await expect(app.sheet).toContainText('gods in the ordinary sense');
});

test('tapping a bar narrows the verses to that rendering', async ({ app }) => {
  await openElohim(app);
  await app.tap(/^gods?, /, 'radio');
  await app.tap(/^Genesis 3:5,/, 'link');
  await app.expectChapter('Genesis 3');
});

test('the narrowed verses are in view, even from far down the chart', async ({ app }) => {
  await openElohim(app);
  await app.tap('More wordings');
  await app.tap('angels, 1 verse', 'radio');
  await expect(app.control(/^Psalm 8:5,/, 'link')).toBeInViewport({ ratio: 0.9 });
});

test('a word that is mostly untagged is given no count', async ({ app }) => {
  await lookUp(app, 'H3808');
  await app.tap(/^H3808 /, 'link');
  await expect(app.sheet).toContainText('only some of its uses');
  await expect(app.sheet).not.toContainText(/\d verses?/);
});

test('with tags on, the verse number opens the verse sheet', async ({ app }) => {
  await app.open('/read/KJV/GEN/1');
  await app.tap('Strong’s numbers', 'switch');
  await app.tap(/^Verse 2\./);
  await expect(app.sheet).toContainText('Genesis 1:2');
});
