import { eachDayOfInterval, format, parseISO } from 'date-fns';

import { devotionalDaysOn, easterIn, foldedOpening, holyDayOn } from '../devotionals';

const verse = (words) => ({ text: Array(words).fill('word,').join(' ') });

// With the earliest and latest dates, and the years in which the tables move the full moon.
const EASTERS = `
  1761-03-22 1818-03-22 1886-04-25 1900-04-15 1943-04-25 1954-04-18 1981-04-19
  2000-04-23 2001-04-15 2002-03-31 2003-04-20 2004-04-11 2005-03-27 2006-04-16 2007-04-08
  2008-03-23 2009-04-12 2010-04-04 2011-04-24 2012-04-08 2013-03-31 2014-04-20 2015-04-05
  2016-03-27 2017-04-16 2018-04-01 2019-04-21 2020-04-12 2021-04-04 2022-04-17 2023-04-09
  2024-03-31 2025-04-20 2026-04-05 2027-03-28 2028-04-16 2029-04-01 2030-04-21 2031-04-13
  2032-03-28 2033-04-17 2034-04-09 2035-03-25 2036-04-13 2037-04-05 2038-04-25 2039-04-10
  2040-04-01 2049-04-18 2076-04-19 2100-03-28 2285-03-22`
  .trim()
  .split(/\s+/);

test.each(EASTERS)('Easter falls on %s', (date) => {
  expect(format(easterIn(Number(date.slice(0, 4))), 'yyyy-MM-dd')).toBe(date);
});

test('a year has four holy days, counted back from Easter', () => {
  const year = eachDayOfInterval({ start: parseISO('2029-01-01'), end: parseISO('2029-12-31') });
  expect(year.filter(holyDayOn).map((date) => [format(date, 'd MMMM'), holyDayOn(date)])).toEqual([
    ['25 March', 'palm-sunday'],
    ['29 March', 'maundy-thursday'],
    ['30 March', 'good-friday'],
    ['1 April', 'easter-day'],
  ]);
});

test('a holy day lasts until local midnight', () => {
  expect(holyDayOn(parseISO('2028-04-14T23:59'))).toBe('good-friday');
});

test('a holy day’s reading leads its numbered entry', () => {
  expect(devotionalDaysOn(parseISO('2027-03-28'))).toEqual(['easter-day', 87]);
});

test('any other day has only its numbered entry', () => {
  expect(devotionalDaysOn(parseISO('2028-02-29'))).toEqual([60]);
});

test('a passage of 30 words is not folded', () => {
  expect(foldedOpening([verse(15), verse(15)])).toBeNull();
});

test('a longer passage folds to its first verse', () => {
  expect(foldedOpening([verse(20), verse(11)])).toBe(verse(20).text);
});

test('a long first verse is cut after 20 words', () => {
  expect(foldedOpening([verse(31)])).toBe(`${verse(19).text} word…`);
});
