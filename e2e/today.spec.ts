import { readDevotionals } from '../scripts/content/writings';
import { expect, test } from './support/app';

const entry = (day) => readDevotionals().find((written) => written.day === String(day));

test.use({ timezoneId: 'America/Los_Angeles' });

async function openTodayAt(app, page, time) {
  await page.clock.install({ time: new Date(time) });
  await app.open();
  await app.tab('Today');
}

const expectDay = (app, day) => expect(app.control(entry(day).title, 'heading')).toBeVisible();

test('acceptance 12: 29 February shows day 60', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-02-29T09:00-08:00');
  await expectDay(app, 60);
});

test('acceptance 12: Read passage opens the day’s passage', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-02-29T09:00-08:00');
  await app.tap('Read passage');
  await app.expectChapter('Psalm 90');
  await expect(app.verse(12)).toBeInViewport();
});

test('the reference, Read passage and the reflection share the first screen', async ({
  app,
  page,
}) => {
  await openTodayAt(app, page, '2028-01-08T09:00-08:00');
  await expect(app.text(/^Genesis 16:7.13/)).toBeInViewport();
  await expect(app.control('Read passage')).toBeInViewport();
  await expect(app.text(entry(8).body.slice(0, 40))).toBeInViewport();
});

test('a long passage is folded until it is asked for', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-08T09:00-08:00');
  await expectDay(app, 8);
  const lastVerse = app.text('She called the name of Yahweh');
  await expect(lastVerse).toBeHidden();
  await app.tap('Show all 7 verses');
  await expect(lastVerse).toBeVisible();
});

test('the prayer stands under a heading of its own', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-08T09:00-08:00');
  await expect(app.control('Prayer', 'heading').locator('..')).toHaveText(
    `Prayer${entry(8).prayer}`,
  );
});

test('the passage is in the default translation', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T09:00-08:00');
  await app.tab('Read');
  await app.tap(/choose a translation/);
  await app.tap(/^King James/, 'radio');
  await app.open();
  await app.tab('Today');
  await expect(app.text('Thy word is a lamp unto my feet')).toBeVisible();
});

test('the day changes at local midnight', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-02-28T23:30-08:00');
  await expectDay(app, 59);
  await page.clock.fastForward('31:00');
  await expectDay(app, 60);
});

test('the day changes on returning to the app', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T22:00-08:00');
  await expectDay(app, 7);
  await page.clock.setSystemTime(new Date('2028-01-09T07:00-08:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectDay(app, 9);
});

for (const [year, day] of [
  [2027, 365],
  [2028, 366],
]) {
  test(`31 December ${year} is day ${day}`, async ({ app, page }) => {
    await openTodayAt(app, page, `${year}-12-31T23:00-08:00`);
    await expectDay(app, day);
  });
}

for (const [start, hours, day] of [
  ['2028-03-12T00:10-08:00', 23, 72],
  ['2028-11-05T00:10-07:00', 25, 310],
]) {
  test(`a day of ${hours} hours lasts until its midnight`, async ({ app, page }) => {
    await openTodayAt(app, page, start);
    await expectDay(app, day);
    await page.clock.fastForward(`${hours - 1}:30:00`);
    await expectDay(app, day);
  });

  test(`a day of ${hours} hours gives way to the next`, async ({ app, page }) => {
    await openTodayAt(app, page, start);
    await expectDay(app, day);
    await page.clock.fastForward(`${hours}:00:00`);
    await expectDay(app, day + 1);
  });
}

for (const [arrow, day] of [
  ['Previous day', 6],
  ['Next day', 8],
]) {
  test(`${arrow} moves by one day`, async ({ app, page }) => {
    await openTodayAt(app, page, '2028-01-07T09:00-08:00');
    await app.tap(arrow);
    await expectDay(app, day);
  });
}

test('Back to today returns from another day', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T09:00-08:00');
  await app.tap('Next day');
  await expectDay(app, 8);
  await app.tap('Back to today');
  await expectDay(app, 7);
});

test('the calendar opens a chosen day', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T09:00-08:00');
  await app.tap(/choose a day/);
  await app.tap(/20 January 2028/);
  await expectDay(app, 20);
});

test('on the first of a month, the calendar names that month', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-02-01T09:00-08:00');
  await app.tap(/choose a day/);
  await expect(app.control('February 2028', 'heading')).toBeVisible();
});

test('an open calendar takes the colours of a new theme', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T09:00-08:00');
  await app.tap(/choose a day/);
  const day = app.control(/20 January 2028/).getByText('20');
  await expect(day).toHaveCSS('color', 'rgb(34, 39, 46)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(day).toHaveCSS('color', 'rgb(230, 232, 235)');
});

test('Easter Day leads with its own reading', async ({ app, page }) => {
  await openTodayAt(app, page, '2027-03-28T09:00-07:00');
  await expectDay(app, 'easter-day');
});

test('a holy day’s numbered entry is one tap away', async ({ app, page }) => {
  await openTodayAt(app, page, '2027-03-28T09:00-07:00');
  await app.tap('Daily reading', 'radio');
  await expectDay(app, 87);
});

test('a holy day chosen in the calendar leads with its own reading', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-03-31T09:00-07:00');
  await app.tap(/choose a day/);
  await app.tap('Next month');
  await app.tap('Friday 14 April 2028, Good Friday');
  await expectDay(app, 'good-friday');
});

test('the next holy day leads again after a numbered entry was chosen', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-04-13T09:00-07:00');
  await app.tap('Daily reading', 'radio');
  await app.tap('Next day');
  await expectDay(app, 'good-friday');
});
