import type { Pot } from '@pots/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount, useIsOffline } from '../../api/overview.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Amount } from '../../ui/amount.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/message.tsx';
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
  const { t } = useTranslation('pots');
  const navigation = useNavigation();
  const action = { isCompact: true, isDisabled: useIsOffline() };
  const potId = pot.id;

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
        </Inline>
      </Stack>
    </Hero>
  );
}
