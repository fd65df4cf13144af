import { expect, test } from './support/app';

async function startNote(app, text) {
  await app.open('/read/WEB/ROM/8/28');
  await app.expectAtTop(28);
  await app.verse(28).click();
  await app.tap('Add note');
  await app.control('Your note', 'textbox').fill(text);
}

async function addNote(app, text) {
  await startNote(app, text);
  await app.tap('Save');
  await expect(app.control('Notes on verse 28', 'link')).toBeVisible();
}

async function importFile(app, page, file, button = /^Import notes/) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap(button);
  await (await chooser).setFiles(file);
}

test('acceptance 8: a note survives a relaunch and opens its verse', async ({ app }) => {
  await addNote(app, 'Memorise');
  await app.open('/read/WEB/GEN/1');
  await app.tab('Notes');
  await app.tap('Note on Romans 8:28: Memorise');
  await app.expectChapter('Romans 8');
  await app.expectAtTop(28);
});

test('acceptance 9: an edit persists, and deleting empties the list', async ({ app }) => {
  await addNote(app, 'Memorise');
  await app.tab('Notes');
  await app.tap(/^Edit or delete/);
  await app.tap('Edit note');
  await app.control('Your note', 'textbox').fill('Memorise by Sunday');
  await app.tap('Save');
  await expect(app.control(/Memorise by Sunday/)).toBeVisible();
  await app.open();
  await app.tab('Notes');
  await expect(app.control(/Memorise by Sunday/)).toBeVisible();
  await app.tap(/^Edit or delete/);
  await app.tap('Delete note');
  await app.tap('Delete');
  await expect(app.text('No notes or highlights yet — tap any verse to start.')).toBeVisible();
});

test('a note survives the app being killed in mid-sentence', async ({ app, page }) => {
  await startNote(app, 'Half a thought');
  await expect
    .poll(() => page.evaluate(async () => (await caches.match('/notes.db')).text()))
    .toContain('Half a thought');
  await app.open();
  await app.tab('Notes');
  await expect(app.control('Note on Romans 8:28: Half a thought')).toBeVisible();
});

test('the editor can delete its note', async ({ app }) => {
  await startNote(app, 'Memorise');
  await app.tap('Delete note');
  await app.tap('Delete');
  await app.tab('Notes');
  await expect(app.text('No notes or highlights yet')).toBeVisible();
});

test('a damaged file is set aside for a backup', async ({ app, page }) => {
  await app.open('/?notes=damaged');
  await app.tab('Notes');
  await app.tap('Set the damaged file aside');
  await importFile(app, page, 'test/fixtures/notes-v1.json', /^Restore from a backup/);
  await expect(app.control('Note on Romans 8:28: Memorise')).toBeAttached();
});

test('a note’s range can be widened', async ({ app }) => {
  await startNote(app, 'The golden chain');
  await app.tap('Change verses');
  await app.tap('Last verse: increase');
  await app.tap('Close');
  await app.tap('Save');
  await app.tab('Notes');
  await expect(app.control('Note on Romans 8:28–29: The golden chain')).toBeVisible();
});

test('a verse’s marker leads to its note', async ({ app }) => {
  await addNote(app, 'Memorise');
  await app.tap('Notes on verse 28', 'link');
  await app.tap(/^Memorise,/);
  await expect(app.control('Your note', 'textbox')).toHaveValue('Memorise');
});

test('opening a highlight switches to its translation', async ({ app }) => {
  await app.open('/read/KJV/PSA/23');
  await app.verse(2).click();
  await app.tap('Highlight green', 'radio');
  await expect(app.verse(2)).toHaveCSS('background-color', 'rgb(205, 238, 214)');
  await app.open('/read/WEB/GEN/1');
  await app.tab('Notes');
  await app.tap('Only green highlights', 'radio');
  await app.tap(/^Highlight on Psalm 23:2, green, KJV/);
  await expect(app.verse(2)).toContainText('He maketh me');
});

test('an export brings the notes to a new phone', async ({ app, page }) => {
  await addNote(app, 'Memorise');
  await app.tap('Settings');
  const download = page.waitForEvent('download');
  await app.tap(/^Export notes/);
  const file = await (await download).path();

  await page.evaluate(() => caches.delete('lampleaf'));
  await app.open();
  await app.tap('Settings');
  await importFile(app, page, file);
  await expect(app.text('Added 1 note.')).toBeVisible();
});

test('a foreign file gets a message naming the cause', async ({ app, page }) => {
  await app.open();
  await app.tap('Settings');
  await importFile(app, page, {
    name: 'list.json',
    mimeType: 'application/json',
    buffer: Buffer.from('["milk"]'),
  });
  await expect(
    app.text('Nothing was imported. The file is not a Lampleaf notes export.'),
  ).toBeVisible();
});

test('a note on KJV Acts 8:37 lists, opens and edits while reading the WEB', async ({ app }) => {
  await app.open('/read/KJV/ACT/8/37');
  await app.verse(37).click();
  await app.tap('Add note');
  await app.control('Your note', 'textbox').fill('Only in some manuscripts');
  await app.tap('Save');
  await app.tap(/choose a translation/);
  await app.tap(/^World English/, 'radio');
  await app.tab('Notes');
  await app.tap(/^Note on Acts 8:37/);
  await app.tap('Notes on verse 36', 'link');
  await app.tap(/^Only in some manuscripts/);
  await expect(app.text('Acts 8:37 · KJV')).toBeVisible();
  await expect(app.control('Save')).toBeEnabled();
});

test('a note on KJV Romans 16:25 opens at the WEB’s 14:24', async ({ app }) => {
  await app.open('/read/KJV/ROM/16/25');
  await app.verse(25).click();
  await app.tap('Add note');
  await app.control('Your note', 'textbox').fill('The doxology');
  await app.tap('Save');
  await expect(app.control('Notes on verse 25', 'link')).toBeVisible();
  await app.open('/read/WEB/GEN/1');
  await app.tab('Notes');
  await app.tap('Note on Romans 14:24: The doxology');
  await app.expectChapter('Romans 14');
  await expect(app.control('Notes on verse 24', 'link')).toBeVisible();
});
