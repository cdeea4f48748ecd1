import type { Translation } from '../../i18n/translation.ts';

export const en = {
  title: 'Transfer',
  payeeName: 'Name of the payee',
  iban: 'IBAN',
  description: 'Description',
  optionalDescription: 'Description (optional)',
  review: 'Review transfer',
  from: 'From',
  leftInPot: 'Left in pot',
} as const;

export const nl: Translation<typeof en> = {
  title: 'Overboeken',
  payeeName: 'Naam van de ontvanger',
  iban: 'IBAN',
  description: 'Omschrijving',
  optionalDescription: 'Omschrijving (optioneel)',
  review: 'Controleren',
  from: 'Uit',
  leftInPot: 'Over in potje',
};
