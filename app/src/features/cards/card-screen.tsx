import type { Card } from '@pots/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useIsOffline } from '../../api/overview.ts';
import { Button } from '../../ui/button.tsx';
import { Intro, Screen, TabTitle, useEdges } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { size } from '../../ui/theme.ts';
import { TransactionList } from '../activity/transaction-list.tsx';
import { CardControls } from './card-controls.tsx';
import { CardFace } from './card-face.tsx';

export function CardScreen(): ReactNode {
  const { card } = useAccount();

  return card?.state === 'active' || card?.state === 'frozen' ? (
    <CardInUse card={card} />
  ) : (
    <NextStep card={card} />
  );
}

function CardInUse({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation(['cards', 'ui']);

  return (
    <Stack fills gap={0} style={{ paddingTop: useEdges().top }}>
      <TabTitle title={t('ui:tabs.Card')} />
      <TransactionList
        filter={{ type: 'card' }}
        header={
          <Stack style={{ paddingHorizontal: size.margin, paddingTop: 4 }}>
            <CardFace card={card} />
            <CardControls card={card} />
          </Stack>
        }
        whenEmpty={
          <Text colour="muted" isCentred>
            {t('noPayments')}
          </Text>
        }
      />
    </Stack>
  );
}

/** Without a card that can pay: order one, or activate the one that is on its way. */
function NextStep({ card }: { card: Card | null }): ReactNode {
  const { t } = useTranslation(['cards', 'ui']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const isOrdered = card?.state === 'ordered';
  const news = card ? (isOrdered ? 'onItsWay' : 'blocked') : 'offer';
  const action = isOrdered
    ? {
        label: t('activate.action'),
        onPress: () => navigation.navigate('ActivateCard', { cardId: card.id }),
      }
    : { label: t('order.action'), onPress: () => navigation.navigate('OrderCard') };

  return (
    <Screen
      header={<TabTitle title={t('ui:tabs.Card')} />}
      footer={<Button {...action} isDisabled={isOffline} />}
    >
      <CardFace card={card} />
      <Intro title={t(`${news}.title`)} text={t(`${news}.text`)} />
      {isOrdered && <CardControls card={card} />}
    </Screen>
  );
}
