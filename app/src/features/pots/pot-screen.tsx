import { isLinkedTo, type Pot } from '@pots/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardChange } from '../../api/card.ts';
import { useAccount, useIsOffline } from '../../api/overview.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Amount } from '../../ui/amount.tsx';
import { Pill } from '../../ui/badge.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/message.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Hero, Screen, TopBar } from '../../ui/screen.tsx';
import { Inline, Stack } from '../../ui/stack.tsx';
import { size } from '../../ui/theme.ts';
import { TransactionList } from '../activity/transaction-list.tsx';
import { TargetProgress } from './pot-face.tsx';

export function PotScreen({ route }: ScreenProps<'Pot'>): ReactNode {
  const { t } = useTranslation(['pots', 'activity', 'errors']);
  const pot = useAccount().pots.find(({ id }) => id === route.params.potId);

  if (!pot) {
    return (
      <Screen header={<TopBar title={t('home.yourPots')} />}>
        <EmptyState icon="pot" title={t('errors:not_found')} />
      </Screen>
    );
  }

  return (
    <View style={{ flex: 1 }}>
      <TransactionList
        filter={{ potId: pot.id }}
        header={<PotHeader pot={pot} />}
        whenEmpty={
          <EmptyState icon="pot" title={t('activity:empty.title')} text={t('activity:empty.pot')} />
        }
      />
    </View>
  );
}

function PotHeader({ pot }: { pot: Pot }): ReactNode {
  const { t } = useTranslation(['pots', 'cards']);
  const navigation = useNavigation();
  const action = { isCompact: true, isDisabled: useIsOffline() };
  const potId = pot.id;

  const { card } = useAccount();
  const hasCard = isLinkedTo(card, potId);
  const link = useCardChange((api, cardId: string) => api.linkCard({ cardId, potId }));

  return (
    <Hero gradient={pot.colour}>
      <TopBar
        title={pot.name}
        colour="white"
        trailing={
          <IconButton
            icon="edit"
            colour="white"
            label={t('editPot')}
            onPress={() => navigation.navigate('EditPot', { potId })}
          />
        }
      />

      <Stack gap={8} style={{ padding: size.margin, paddingTop: 0 }}>
        <Amount cents={pot.balanceCents} colour="white" testID="pot-balance" />
        <TargetProgress pot={pot} showsRest />
        {hasCard && <Pill icon="card" label={t('cards:cardPaysFromHere')} />}

        <Inline wraps gap={8} style={{ marginTop: size.gap }}>
          <Button
            {...action}
            look="white"
            icon="move"
            label={t('move.title')}
            onPress={() => navigation.navigate('Move', { toPotId: potId })}
          />
          <Button
            {...action}
            look="glass"
            label={t('home.pay')}
            onPress={() => navigation.navigate('Transfer', { potId })}
          />
          {!hasCard && (
            <Button
              {...action}
              look="glass"
              label={t('cards:link')}
              onPress={() =>
                card && card.state !== 'blocked'
                  ? link.mutate(card.id)
                  : navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Card' }))
              }
              isBusy={link.isPending}
            />
          )}
        </Inline>
        <ErrorNotice error={link.error} />
      </Stack>
    </Hero>
  );
}
