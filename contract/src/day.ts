import { z } from 'zod';

export const BANK_TIME_ZONE = 'Europe/Amsterdam';

/** A calendar day as YYYY-MM-DD, which sorts and compares as text. It is not an instant. */
export const daySchema = z.iso.date().brand<'Day'>();
export type Day = z.output<typeof daySchema>;

const bankCalendar = new Intl.DateTimeFormat('en-US', {
  timeZone: BANK_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The day in Amsterdam at an instant, whatever the zone of this server or phone. */
export function dayOf(instant: Date): Day {
  const [month, day, year] = bankCalendar.format(instant).split('/');

  return daySchema.parse(`${year}-${month}-${day}`);
}

/** A month goes by its first day. */
export function monthOf(day: Day): Day {
  return `${day.slice(0, 7)}-01` as Day;
}
