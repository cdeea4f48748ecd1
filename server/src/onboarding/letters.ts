import { formatIban, type Language } from '@pots/contract';
import type { Letter } from '../mail/mailer.ts';

export function approvalLetter(
  firstName: string,
  { iban }: { iban: string },
): Record<Language, Letter> {
  return {
    en: {
      subject: 'Your Pots account is open',
      text: [
        `Welcome, ${firstName}.`,
        `Your account is open. Its IBAN is ${formatIban(iban)}.`,
        'Open the app to set your passcode and make your first pot.',
      ].join('\n\n'),
    },
    nl: {
      subject: 'Je Pots-rekening is open',
      text: [
        `Welkom, ${firstName}.`,
        `Je rekening is open. Je IBAN is ${formatIban(iban)}.`,
        'Open de app om je toegangscode te kiezen en je eerste potje te maken.',
      ].join('\n\n'),
    },
  };
}

export function rejectionLetter(
  firstName: string,
  reason: Record<Language, string>,
  canResubmit: boolean,
): Record<Language, Letter> {
  return {
    en: {
      subject: 'We could not confirm your identity',
      text: [
        `Hello ${firstName},`,
        `We could not confirm your identity. ${reason.en}`,
        canResubmit ? 'You can try once more in the app.' : 'We cannot open an account for you.',
      ].join('\n\n'),
    },
    nl: {
      subject: 'We konden je identiteit niet bevestigen',
      text: [
        `Hallo ${firstName},`,
        `We konden je identiteit niet bevestigen. ${reason.nl}`,
        canResubmit
          ? 'Je kunt het in de app nog één keer proberen.'
          : 'We kunnen geen rekening voor je openen.',
      ].join('\n\n'),
    },
  };
}
