import type { Language } from '@pots/contract';
import type { Letter } from '../mail/mailer.ts';

export function codeLetter(code: string): Record<Language, Letter> {
  return {
    en: {
      subject: 'Your Pots code',
      text: [
        `Your code is ${code}. It works once, for ten minutes.`,
        'Never share it: nobody from Pots will ask for it.',
      ].join('\n\n'),
    },
    nl: {
      subject: 'Je code voor Pots',
      text: [
        `Je code is ${code}. Hij werkt één keer, tien minuten lang.`,
        'Deel hem nooit: niemand van Pots vraagt ernaar.',
      ].join('\n\n'),
    },
  };
}

export const alreadyRegisteredLetter: Record<Language, Letter> = {
  en: {
    subject: 'You already have a Pots log-in',
    text: [
      'Someone tried to open an account with this address, but it already has a log-in.',
      'If that was you, choose "Log in" in the app. If not, there is nothing to do.',
    ].join('\n\n'),
  },
  nl: {
    subject: 'Je kunt al inloggen bij Pots',
    text: [
      'Iemand wilde met dit adres een rekening openen, maar het is al bij ons bekend.',
      'Was jij dat? Kies dan "Inloggen" in de app. Zo niet, dan hoef je niets te doen.',
    ].join('\n\n'),
  },
};
