import { daySchema, type Day } from '../day.ts';
import { limits } from '../limits.ts';
import { accept, reject, type Parsed } from './parsed.ts';
import { tidy } from './text.ts';

const EIGHT_DIGITS = /^(\d{2})(\d{2})(\d{4})$/u;
const THREE_NUMBERS = /^(\d{1,4})[-–/. ]{1,3}(\d{1,2})[-–/. ]{1,3}(\d{1,4})$/u;
const EARLIEST = '1900-01-01';

/** Reads a date day first, as the Dutch write it, or year first. */
export function parseBirthDate(text: string): Parsed<Day> {
  const typed = tidy(text);
  if (typed === '') return reject('required');

  const [, first, month, last] = EIGHT_DIGITS.exec(typed) ?? THREE_NUMBERS.exec(typed) ?? [];
  if (!first || !month || !last) return reject('date_invalid');

  const [year, day] = first.length === 4 ? [first, last] : [last, first];
  if (year.length < 4) return reject('date_short_year');

  const date = daySchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);

  return date.success && date.data >= EARLIEST ? accept(date.data) : reject('date_invalid');
}

export function isAdult(birthDate: Day, today: Day): boolean {
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hadBirthday ? 0 : 1);

  return years >= limits.minimumAgeYears;
}
