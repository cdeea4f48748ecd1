import type { Customer } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format.ts';
import { Fact } from '../../ui/card.tsx';
import { countryName } from '../onboarding/country-field.tsx';

export function AddressFact({
  customer: { street, postcode, city, country },
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation('profile');
  const { language } = useFormat();

  return (
    <Fact
      name={t('address')}
      value={`${street}\n${postcode} ${city}\n${countryName(country, language)}`}
    />
  );
}
