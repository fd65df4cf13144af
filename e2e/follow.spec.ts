import { expect, test } from './support/app';

async function pauseAt(app, path) {
  await app.open(`/read/${path}?voice=silent`);
  await app.tap('Read aloud');
  await app.tap('Pause');
}

async function skipTo(app, label) {
  await expect(async () => {
    await app.tap('Next verse');
    await expect(app.control(new RegExp(`^${label},`))).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

const savedPlace = (page) => page.evaluate(() => JSON.parse(localStorage.position));

test('the page still follows after a visit to another tab', async ({ app }) => {
  await pauseAt(app, 'WEB/JHN/17');
  await app.tab('Today');
  await skipTo(app, 'John 17:12');
  await app.tab('Read');
  await expect(app.verse(12)).toBeInViewport({ ratio: 1 });
  await skipTo(app, 'John 17:23');
  await expect(app.verse(23)).toBeInViewport({ ratio: 1 });
});

test('after scrolling down and back to the top, play starts at verse 1', async ({ app }) => {
  await app.open('/?voice=silent');
  await app.scroll(900);
  await app.scroll(-1200);
  await app.tap('Read aloud');
  await expect(app.control(/^Genesis 1:1,/)).toBeVisible();
});

test('closing the player at a chapter’s last verse keeps that verse', async ({ app, page }) => {
  await pauseAt(app, 'KJV/PSA/24');
  await skipTo(app, 'Psalm 24:10');
  await app.scroll(300);
  await expect(app.control('Next: Psalm 25')).toBeInViewport({ ratio: 1 });
  await app.tap('Close the player');
  await app.tab('Notes');
  expect(await savedPlace(page)).toMatchObject({ chapter: 24, verse: 10 });
});

test('a small scroll that leaves the spoken verse in view keeps the page following', async ({
  app,
}) => {
  await pauseAt(app, 'KJV/JHN/4');
  await skipTo(app, 'John 4:4');
  await app.scroll(200);
  await skipTo(app, 'John 4:16');
  await expect(app.verse(16)).toBeInViewport({ ratio: 1 });
});

test('a reader who has left the voice is offered the way back to it', async ({ app }) => {
  await pauseAt(app, 'KJV/JHN/4');
  await app.scroll(1500);
  await app.tap('Follow the voice');
  await expect(app.verse(1)).toBeInViewport();
  await expect(app.control('Follow the voice')).toHaveCount(0);
});

test('a restart opens at the verse heard, though the page had not followed', async ({ app }) => {
  await pauseAt(app, 'KJV/JHN/4/52');
  await app.scroll(-1500);
  await skipTo(app, 'John 5:6');
  await app.expectChapter('John 4');
  await app.open();
  await app.expectChapter('John 5');
  await app.expectAtTop(6);
});

test('a verse taller than the page is scrolled through as it is spoken', async ({ app, page }) => {
  await page.addInitScript(() => (localStorage.settings = '{"fontSize":28,"speechRate":1.5}'));
  await app.open('/read/KJV/EST/8/9?voice=silent');
  await app.tap('Read aloud');
  const { y, height } = await page.getByTestId('page').boundingBox();
  await expect
    .poll(() => app.verse(9).evaluate((verse) => verse.getBoundingClientRect().bottom), {
      timeout: 40_000,
      intervals: [100],
    })
    .toBeLessThan(y + height);
  await expect(app.verse(9)).toHaveAttribute('aria-selected', 'true');
});
