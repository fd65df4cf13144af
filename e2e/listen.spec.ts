import { expect, test } from './support/app';

async function listenTo(app, place) {
  await app.open(`/read/${place}?voice=silent`);
  await app.tap('Read aloud');
}

test('acceptance 5: the mark moves verse by verse through Psalm 23, and Psalm 24 follows', async ({
  app,
}) => {
  await listenTo(app, 'KJV/PSA/23');
  await expect(app.verse(1)).toHaveAttribute('aria-selected', 'true');
  await expect(app.verse(2)).toHaveAttribute('aria-selected', 'true');
  await expect(app.verse(1)).toHaveAttribute('aria-selected', 'false');
  await expect(app.control(/^Psalm 24:1,/)).toBeVisible({ timeout: 60_000 });
  await app.expectChapter('Psalm 24');
});

test('tapping a verse restarts speech from it', async ({ app }) => {
  await listenTo(app, 'KJV/PSA/23');
  await app.verse(5).click();
  await expect(app.control(/^Psalm 23:5,/)).toBeVisible({ timeout: 5000 });
});

test('the spoken verse is kept in view', async ({ app }) => {
  await listenTo(app, 'WEB/GEN/1');
  await app.tap('Pause');
  for (let tap = 0; tap < 14; tap += 1) await app.tap('Next verse');
  await expect(app.verse(15)).toBeInViewport({ ratio: 1 });
});

test('scrolling by hand lets go of the page, and the title returns to it', async ({ app }) => {
  await listenTo(app, 'WEB/GEN/1');
  await app.tap('Pause');
  await app.scroll(2000);
  await expect(app.verse(22)).toBeInViewport();
  await app.tap('Next verse');
  await expect(app.control(/^Genesis 1:2,/)).toBeVisible();
  await expect(app.verse(22)).toBeInViewport();
  await app.tap(/show on the page/);
  await expect(app.verse(2)).toBeInViewport();
});

test('the player stays on other tabs until it is closed', async ({ app }) => {
  await listenTo(app, 'WEB/GEN/1');
  await app.tab('Notes');
  await app.tap('Close the player');
  await expect(app.control('Next verse')).toHaveCount(0);
});

test('with no voice installed, the player says so', async ({ app }) => {
  await app.open('/?voice=none');
  await app.tap('Read aloud');
  await expect(app.text('No voice available — install one in system settings')).toBeVisible();
});

test('the sleep timer pauses at the end of the chapter', async ({ app }) => {
  await listenTo(app, 'KJV/PSA/117/2');
  await app.tap('Pause');
  await app.tap('Sleep timer');
  await app.tap('End of chapter', 'radio');
  await app.tap('Play');
  await expect(app.control(/^Psalm 118:1,/)).toBeVisible({ timeout: 60_000 });
  await expect(app.control('Play')).toBeVisible();
});
