import { readDevotionals } from '../scripts/content/writings';
import { expect, test } from './support/app';

const entry = (day) => readDevotionals().find((written) => written.day === day);

test.use({ timezoneId: 'America/Los_Angeles' });

async function openTodayAt(app, page, time) {
  await page.clock.install({ time: new Date(time) });
  await app.open();
  await app.tab('Today');
}

const expectDay = (app, day) => expect(app.control(entry(day).title, 'heading')).toBeVisible();

test('acceptance 12: 29 February shows day 60, and Read passage opens it', async ({
  app,
  page,
}) => {
  await openTodayAt(app, page, '2028-02-29T09:00-08:00');
  await expectDay(app, 60);
  await app.tap('Read passage');
  const [, chapter, verse] = /(.+):(\d+)/.exec(entry(60).reference);
  await app.expectChapter(chapter);
  await expect(app.verse(verse)).toBeInViewport();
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
  test(`a day of ${hours} hours is neither repeated nor skipped`, async ({ app, page }) => {
    await openTodayAt(app, page, start);
    await expectDay(app, day);
    await page.clock.fastForward(`${hours - 1}:30:00`);
    await expectDay(app, day);
    await page.clock.fastForward('30:00');
    await expectDay(app, day + 1);
  });
}

test('the calendar, the arrows and the way back browse the days', async ({ app, page }) => {
  await openTodayAt(app, page, '2028-01-07T09:00-08:00');
  await app.tap(/choose a day/);
  await app.tap(/20 January 2028/);
  await expectDay(app, 20);
  await app.tap('Next day');
  await expectDay(app, 21);
  await app.tap('Back to today');
  await expectDay(app, 7);
});
