import { findCitations } from '@/domain/prose';
import { HOLY_DAYS } from '@/types/study';

import type { WrittenDay } from '../writings';
import { lengthFaults } from './word-count';

const DAYS = [...Array.from({ length: 366 }, (_, index) => String(index + 1)), ...HOLY_DAYS];
const MOST_VERSES = 8;
const MOST_PRAYER_WORDS = 35;
const LEAST_BOOKS = 55;

function isShortPassage(reference: string): boolean {
  const [citation] = findCitations(reference);
  if (!citation?.namesVerses || citation.end - citation.start !== reference.length) return false;
  const { first, last } = citation;
  return first.chapter === last.chapter && last.verse - first.verse < MOST_VERSES;
}

export function findDayFaults(days: WrittenDay[]): string[] {
  return days.flatMap((entry, index) => {
    const faults = [
      ...lengthFaults(`${entry.body} ${entry.prayer}`, 180, 280),
      ...lengthFaults(entry.prayer, 1, MOST_PRAYER_WORDS).map((fault) => `its prayer ${fault}`),
    ];
    if (!entry.title) faults.push('has no title');
    if (!isShortPassage(entry.reference)) faults.push(`needs a passage of 1-${MOST_VERSES} verses`);
    for (const field of ['day', 'title', 'reference'] as const) {
      const earlier = days.slice(0, index).find((other) => other[field] === entry[field]);
      if (earlier) faults.push(`repeats the ${field} of day ${earlier.day}`);
    }
    return faults.map((fault) => `${entry.file}, ## ${entry.day}: ${fault}`);
  });
}

export function findYearFaults(days: WrittenDay[]): string[] {
  const written = days.map(({ day }) => day);
  const faults = [
    ...DAYS.filter((day) => !written.includes(day)).map((day) => `day ${day} is missing`),
    ...written.filter((day) => !DAYS.includes(day)).map((day) => `there is no day ${day}`),
  ];
  const books = new Set(days.map(({ reference }) => findCitations(reference)[0]?.first.book));
  if (books.size < LEAST_BOOKS)
    faults.push(`the passages come from ${books.size} books, and need ${LEAST_BOOKS}`);
  return faults.map((fault) => `content/devotionals: ${fault}`);
}
