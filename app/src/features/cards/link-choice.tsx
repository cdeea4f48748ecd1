import type { Card } from '@pots/contract';
import type { ReactNode } from 'react';
import { useCardChange } from '../../api/card.ts';
import { ErrorNotice } from '../../ui/notice.tsx';
import { OptionList } from '../../ui/picker.tsx';
import { usePotOptions } from '../pots/pot-choice.tsx';

/** The pots, with a tick at the one that the card pays from. Choosing another links that one. */
export function LinkChoice({ card, onLinked }: { card: Card; onLinked?: () => void }): ReactNode {
  const link = useCardChange((api, potId: string) => api.linkCard({ cardId: card.id, potId }));

  return (
    <>
      <ErrorNotice error={link.error} />
      <OptionList
        options={usePotOptions()}
        value={card.linkedPotId}
        onChange={(potId) => link.mutate(potId, { onSuccess: onLinked })}
      />
    </>
  );
}
