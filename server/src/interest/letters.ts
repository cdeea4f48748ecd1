import type { Day, Language } from '@pots/contract';
import type { Letter } from '../mail/mailer.ts';

export interface RateChange {
  annualPercent: string;
  validFrom: Day;
}

function inWords(
  { annualPercent, validFrom }: RateChange,
  locale: string,
): { rate: string; day: string } {
  return {
    rate: `${Number(annualPercent).toLocaleString(locale, { minimumFractionDigits: 2 })}%`,
    day: new Date(validFrom).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' }),
  };
}

export function rateChangeLetter(change: RateChange): Record<Language, Letter> {
  const [en, nl] = [inWords(change, 'en-GB'), inWords(change, 'nl-NL')];

  return {
    en: {
      subject: `Your interest rate becomes ${en.rate}`,
      text: `From ${en.day}, you earn ${en.rate} interest a year. There is nothing to do.`,
    },
    nl: {
      subject: `Je rente wordt ${nl.rate}`,
      text: `Vanaf ${nl.day} krijg je ${nl.rate} rente per jaar. Je hoeft niets te doen.`,
    },
  };
}

export function withdrawalLetter(change: RateChange): Record<Language, Letter> {
  const [en, nl] = [inWords(change, 'en-GB'), inWords(change, 'nl-NL')];

  return {
    en: {
      subject: 'A change to your interest rate is off',
      text: `We announced a rate of ${en.rate} from ${en.day}. That change will not happen.`,
    },
    nl: {
      subject: 'Een rentewijziging gaat niet door',
      text: `We kondigden een rente van ${nl.rate} aan vanaf ${nl.day}. Dat gaat niet door.`,
    },
  };
}
