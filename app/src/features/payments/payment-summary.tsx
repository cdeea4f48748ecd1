import type { ReactNode } from 'react';
import { Amount } from '../../ui/amount.tsx';
import { Badge, type BadgeFace } from '../../ui/badge.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { size } from '../../ui/theme.ts';

interface Props {
  face: BadgeFace;
  cents: number;
  isSigned?: boolean;
  caption: string;
}

/** Who and how much, at the top of a screen about one payment. */
export function PaymentSummary({ face, cents, isSigned, caption }: Props): ReactNode {
  return (
    <Stack gap={6} style={{ alignItems: 'center', marginBottom: size.gap }}>
      <Badge {...face} isLarge />
      <Amount cents={cents} isSigned={isSigned} isCentred />
      <Text colour="muted" isCentred style={{ maxWidth: '100%' }}>
        {caption}
      </Text>
    </Stack>
  );
}
