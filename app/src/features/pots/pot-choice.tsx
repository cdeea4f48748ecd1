import type { Pot } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/overview.ts';
import { useFormat } from '../../i18n/format.ts';
import { Tile } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Picker, type Option } from '../../ui/picker.tsx';
import { Row } from '../../ui/row.tsx';

export function usePotOptions(): Option<string>[] {
  const { money } = useFormat();

  return useAccount().pots.map((pot) => ({
    value: pot.id,
    title: pot.name,
    subtitle: money(pot.balanceCents),
    leading: <Tile gradient={pot.colour} icon="pot" />,
  }));
}

interface Props {
  side: 'from' | 'to';
  pot: Pot;
  /** What is about to leave or arrive, once that is known. */
  amountCents: number | undefined;
  onChange: (potId: string) => void;
}

/** The pot on one side of a payment, and what it will hold afterwards. */
export function PotChoice({ side, pot, amountCents, onChange }: Props): ReactNode {
  const { t } = useTranslation('pots');
  const { money } = useFormat();

  const afterCents =
    amountCents && pot.balanceCents + (side === 'from' ? -amountCents : amountCents);
  const balances = afterCents === undefined ? [pot.balanceCents] : [pot.balanceCents, afterCents];

  return (
    <Picker
      title={t(`choice.${side}.title`)}
      options={usePotOptions()}
      value={pot.id}
      onChange={onChange}
    >
      {(open) => (
        <Row
          leading={<Tile gradient={pot.colour} icon="pot" />}
          title={t(`choice.${side}.row`, { name: pot.name })}
          subtitle={balances.map(money).join(' → ')}
          trailing={<Icon name="expand" colour="muted" />}
          onPress={open}
        />
      )}
    </Picker>
  );
}
