import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { nextSunday } from 'date-fns/nextSunday';

import { type DevotionalDay, HOLY_DAYS, type HolyDay } from '@/types/study';

const MARCH = 2;

const DAYS_BEFORE_EASTER: Record<HolyDay, number> = {
  'palm-sunday': 7,
  'maundy-thursday': 3,
  'good-friday': 2,
  'easter-day': 0,
};

const MOST_UNFOLDED_WORDS = 30;
const MOST_OPENING_WORDS = 20;

/** Western Easter: the Sunday after the spring full moon of the Gregorian tables. */
export function easterIn(year: number): Date {
  const yearOfLunarCycle = year % 19;
  const century = Math.floor(year / 100);
  const droppedLeapDays = century - Math.floor(century / 4);
  const moonDrift = Math.floor((8 * century + 13) / 25);
  const afterEquinox = (19 * yearOfLunarCycle + 15 + droppedLeapDays - moonDrift) % 30;
  // The tables put no full moon after 18 April, and no two of one cycle on the same date.
  const isDayEarlier = afterEquinox === 29 || (afterEquinox === 28 && yearOfLunarCycle > 10);
  return nextSunday(new Date(year, MARCH, 21 + afterEquinox - (isDayEarlier ? 1 : 0)));
}

export function holyDayOn(date: Date): HolyDay | undefined {
  const daysToEaster = differenceInCalendarDays(easterIn(date.getFullYear()), date);
  return HOLY_DAYS.find((day) => DAYS_BEFORE_EASTER[day] === daysToEaster);
}

/** The entries for a local date. The first leads. */
export function devotionalDaysOn(date: Date): DevotionalDay[] {
  const holyDay = holyDayOn(date);
  return holyDay ? [holyDay, getDayOfYear(date)] : [getDayOfYear(date)];
}

/** What shows of a passage while it is folded, or null if it is short enough to show whole. */
export function foldedOpening(verses: { text: string }[]): string | null {
  const words = verses.map(({ text }) => text.split(/\s+/));
  if (words.flat().length <= MOST_UNFOLDED_WORDS) return null;
  if (words[0].length <= MOST_OPENING_WORDS) return verses[0].text;
  const opening = words[0].slice(0, MOST_OPENING_WORDS).join(' ');
  return `${opening.replace(/[,;:.]$/, '')}…`;
}
