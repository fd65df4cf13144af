import { findCitations } from '@/domain/prose';

import type { WrittenDay } from '../writings';
import { lengthFaults } from './word-count';

const DAYS = 366;
const MOST_VERSES = 8;
const LEAST_BOOKS = 55;

function isShortPassage(reference: string): boolean {
  const [citation] = findCitations(reference);
  if (!citation?.namesVerses || citation.end - citation.start !== reference.length) return false;
  const { first, last } = citation;
  return first.chapter === last.chapter && last.verse - first.verse < MOST_VERSES;
}

export function findDayFaults(days: WrittenDay[]): string[] {
  return days.flatMap((entry, index) => {
    const faults = lengthFaults(entry.body, 180, 280);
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
  const faults: string[] = [];
  for (let day = 1; day <= DAYS; day += 1) {
    if (!days.some((entry) => entry.day === day)) faults.push(`day ${day} is missing`);
  }
  const books = new Set(days.map(({ reference }) => findCitations(reference)[0]?.first.book));
  if (books.size < LEAST_BOOKS)
    faults.push(`the passages come from ${books.size} books, and need ${LEAST_BOOKS}`);
  return faults.map((fault) => `content/devotionals: ${fault}`);
}
