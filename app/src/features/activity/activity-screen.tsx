import { transactionTypes } from '@pots/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/overview.ts';
import type { TransactionFilter } from '../../api/transactions.ts';
import { Button, Chip } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/message.tsx';
import { Picker, type Option } from '../../ui/picker.tsx';
import { TabTitle, useEdges } from '../../ui/screen.tsx';
import { Inline, Stack } from '../../ui/stack.tsx';
import { size } from '../../ui/theme.ts';
import { usePotOptions } from '../pots/pot-choice.tsx';
import { TransactionList } from './transaction-list.tsx';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation(['activity', 'ui']);
  const [chosen, setChosen] = useState<TransactionFilter>({});

  const pots = usePotOptions();
  const types = transactionTypes.map((value) => ({ value, title: t(`type.${value}`) }));
  // The chosen pot may have been deleted since.
  const filter = { ...chosen, potId: pots.find(({ value }) => value === chosen.potId)?.value };

  const noMatches = (
    <EmptyState icon="activity" title={t('empty.filtered')}>
      <Button look="soft" label={t('empty.clear')} onPress={() => setChosen({})} />
    </EmptyState>
  );

  return (
    <Stack fills gap={0} style={{ paddingTop: useEdges().top }}>
      <TabTitle title={t('ui:tabs.Activity')} />

      <Inline wraps gap={8} style={{ paddingHorizontal: size.margin, rowGap: 0 }}>
        <Filter
          title={t('filter.pot')}
          all={t('filter.allPots')}
          options={pots}
          value={filter.potId}
          onChange={(potId) => setChosen({ ...filter, potId })}
        />
        <Filter
          title={t('filter.type')}
          all={t('filter.allTypes')}
          options={types}
          value={filter.type}
          onChange={(type) => setChosen({ ...filter, type })}
        />
      </Inline>

      <TransactionList
        key={JSON.stringify(filter)}
        filter={filter}
        whenEmpty={filter.potId || filter.type ? noMatches : <NothingYet />}
      />
    </Stack>
  );
}

interface FilterProps<Value> {
  title: string;
  all: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Filter<Value>({ all, options, ...choice }: FilterProps<Value>): ReactNode {
  const chosen = options.find(({ value }) => value === choice.value);

  return (
    <Picker {...choice} options={[{ value: undefined, title: all }, ...options]}>
      {(open) => (
        <Chip
          label={chosen?.title ?? all}
          icon="expand"
          isActive={chosen !== undefined}
          onPress={open}
        />
      )}
    </Picker>
  );
}

function NothingYet(): ReactNode {
  const { t } = useTranslation(['activity', 'topups']);
  const navigation = useNavigation();

  return (
    <EmptyState icon="activity" title={t('empty.title')} text={t('empty.account')}>
      <Button
        look="soft"
        icon="add"
        label={t('topups:addMoney')}
        onPress={() => navigation.navigate('AddMoney')}
        isDisabled={useIsOffline()}
      />
    </EmptyState>
  );
}
