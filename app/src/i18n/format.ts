import { BANK_TIME_ZONE, centsToDecimal, type Day, type Language } from '@pots/contract';
import { useTranslation } from 'react-i18next';

export interface Format {
  language: Language;
  decimalMark: string;
  money: (cents: number) => string;
  signedMoney: (cents: number) => string;
  /** Without decimals where they are zero. */
  roundMoney: (cents: number) => string;
  /** As someone would type it into a field. */
  typedMoney: (cents: number) => string;
  percent: (decimal: string) => string;
  date: (day: Day) => string;
  weekdayAndDate: (day: Day) => string;
  time: (instant: Date) => string;
}

// Only `format` is used: Hermes lacks most of the rest of Intl.
function createFormat(language: Language, locale: string, decimalMark: string): Format {
  const euros = { style: 'currency', currency: 'EUR' } as const;
  const exact = new Intl.NumberFormat(locale, euros);
  const whole = new Intl.NumberFormat(locale, {
    ...euros,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const rate = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

  const dayAndMonth = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const date = new Intl.DateTimeFormat(locale, { ...dayAndMonth, year: 'numeric' });
  const weekday = new Intl.DateTimeFormat(locale, { ...dayAndMonth, weekday: 'long' });
  const time = new Intl.DateTimeFormat(locale, {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: BANK_TIME_ZONE,
  });

  return {
    language,
    decimalMark,
    money: (cents) => exact.format(cents / 100),
    signedMoney: (cents) => (cents > 0 ? '+' : '−') + exact.format(Math.abs(cents) / 100),
    roundMoney: (cents) => (cents % 100 === 0 ? whole : exact).format(cents / 100),
    typedMoney: (cents) => centsToDecimal(cents).replace('.00', '').replace('.', decimalMark),
    percent: (decimal) => `${rate.format(Number(decimal))}%`,
    date: (day) => date.format(new Date(day)),
    weekdayAndDate: (day) => weekday.format(new Date(day)),
    time: (instant) => time.format(instant),
  };
}

const formats = { en: createFormat('en', 'en-GB', '.'), nl: createFormat('nl', 'nl-NL', ',') };

export function useFormat(): Format {
  return useTranslation().i18n.language === 'nl' ? formats.nl : formats.en;
}
