import type { Card } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardChange } from '../../api/card.ts';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Picker } from '../../ui/picker.tsx';
import { usePotOptions } from '../pots/pot-choice.tsx';

/** Draws a control that lets the customer choose the pot that the card pays from. */
export function LinkPicker({
  card,
  children,
}: {
  card: Card;
  children: (open: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('cards');
  const link = useCardChange((api, potId: string) => api.linkCard({ cardId: card.id, potId }));

  return (
    <>
      <Picker
        title={t('whichPot')}
        options={usePotOptions()}
        value={card.linkedPotId}
        onChange={link.mutate}
      >
        {children}
      </Picker>
      <ErrorNotice error={link.error} />
    </>
  );
}
