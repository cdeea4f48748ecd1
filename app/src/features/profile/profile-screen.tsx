import { formatPhone, type Customer } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile.ts';
import { useFormat } from '../../i18n/format.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card, Fact, Section } from '../../ui/card.tsx';
import { Loaded } from '../../ui/loaded.tsx';
import { Row } from '../../ui/row.tsx';
import { Screen, TabTitle } from '../../ui/screen.tsx';
import { LogOutButton } from '../auth/log-out-button.tsx';
import { countryName } from '../onboarding/country-field.tsx';
import { AddressFact } from './address-fact.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<TabTitle title={t('tabs.Profile')} />}>
      <Loaded query={useProfile()}>
        {({ customer, email }) => customer && <PersonalDetails customer={customer} email={email} />}
      </Loaded>
      <LogOutButton />
    </Screen>
  );
}

function PersonalDetails({ customer, email }: { customer: Customer; email: string }): ReactNode {
  const { t } = useTranslation(['profile', 'onboarding']);
  const { date, language } = useFormat();
  const name = `${customer.firstName} ${customer.lastName}`;

  return (
    <>
      <Card>
        <Row leading={<Badge initialsOf={name} />} title={name} subtitle={email} />
      </Card>

      <Section title={t('personalDetails')}>
        <Card>
          <Fact name={t('onboarding:fields.birthDate')} value={date(customer.birthDate)} />
          <Fact name={t('onboarding:fields.phone')} value={formatPhone(customer.phone)} />
          <AddressFact customer={customer} />
          <Fact name={t('residency')} value={countryName(customer.residencyCountry, language)} />
          <Fact name={t('taxCountry')} value={countryName(customer.taxCountry, language)} />
        </Card>
      </Section>
    </>
  );
}
