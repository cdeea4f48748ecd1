import { useState, type ReactNode } from 'react';
import { DigitPad } from './digit-pad.tsx';
import { useAnnouncement } from './notice.tsx';
import { Text } from './text.tsx';

interface Props {
  length: number;
  texts: Record<'label' | 'choose' | 'repeat' | 'purpose' | 'mismatch', string>;
  onChosen: (digits: string) => Promise<void> | void;
}

/** Has someone choose secret digits, by typing them twice. */
export function NewDigitsPad({ length, texts, onChosen }: Props): ReactNode {
  const [first, setFirst] = useState<string>();
  const [didDiffer, setDidDiffer] = useState(false);

  const title = first ? texts.repeat : texts.choose;
  useAnnouncement(title);

  async function take(digits: string): Promise<void> {
    setDidDiffer(first !== undefined && digits !== first);
    if (digits === first) await onChosen(digits);
    setFirst(first ? undefined : digits);
  }

  return (
    <DigitPad
      label={texts.label}
      length={length}
      onComplete={take}
      error={didDiffer ? texts.mismatch : undefined}
    >
      <Text role="heading" variant="title" isCentred>
        {title}
      </Text>
      <Text colour="muted" isCentred>
        {texts.purpose}
      </Text>
    </DigitPad>
  );
}
