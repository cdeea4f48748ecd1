import type { Translation } from '../../i18n/translation.ts';

export const en = {
  title: 'Pay with iDEAL',
  choice: 'Scan a QR code or paste a link',
  whyCamera: 'Pots needs the camera to scan the QR code.',
  aim: 'Point the camera at the iDEAL QR code.',
  otherCode: 'This is not an iDEAL QR code',
  link: 'Or paste the payment link',
  cancel: 'Cancel payment',
  cancelled: 'Payment cancelled',
  cancelledText: 'We have told {{name}}. No money has left your pots.',
} as const;

export const nl: Translation<typeof en> = {
  title: 'Betalen met iDEAL',
  choice: 'Scan een QR-code of plak een link',
  whyCamera: 'Pots heeft de camera nodig om de QR-code te scannen.',
  aim: 'Richt de camera op de iDEAL-QR-code.',
  otherCode: 'Dit is geen iDEAL-QR-code',
  link: 'Of plak de betaallink',
  cancel: 'Betaling annuleren',
  cancelled: 'Betaling geannuleerd',
  cancelledText: 'We hebben het {{name}} laten weten. Er is geen geld uit je potjes gegaan.',
};
