import type { Translation } from '../../i18n/translation.ts';

export const en = {
  personalDetails: 'Personal details',
  address: 'Address',
  residency: 'Country of residence',
  taxCountry: 'Tax country',
} as const;

export const nl: Translation<typeof en> = {
  personalDetails: 'Persoonlijke gegevens',
  address: 'Adres',
  residency: 'Woonland',
  taxCountry: 'Belastingland',
};
