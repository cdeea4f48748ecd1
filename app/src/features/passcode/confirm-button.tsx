import type { SigningKey } from '@pots/contract';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/overview.ts';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { IsCoveredContext, Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { PasscodePrompt } from './passcode-prompt.tsx';

interface Confirmation {
  onConfirmed: (key: SigningKey) => void;
}

/** The main action of a screen whose request must be signed. */
export function ConfirmButton({
  onConfirmed,
  isDisabled,
  ...button
}: Omit<ButtonProps, 'onPress'> & Confirmation): ReactNode {
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  // Otherwise the glance that unlocks the app would also confirm an abandoned payment.
  if (use(IsCoveredContext) && isAsking) setIsAsking(false);

  return (
    <>
      <Button
        icon="lock"
        {...button}
        isDisabled={isDisabled || isOffline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={button.label}
          onConfirmed={onConfirmed}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function ConfirmSheet({
  title,
  onConfirmed,
  onClose,
}: Confirmation & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('passcode');
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  // The sensor can still answer after the passcode has, or after the sheet was closed.
  function confirmOnce(key: SigningKey): void {
    if (!isOpen.current) return;

    isOpen.current = false;
    onClose();
    onConfirmed(key);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PasscodePrompt reason={title} onKey={confirmOnce}>
        <Text colour="muted">{t('enter')}</Text>
      </PasscodePrompt>
    </Sheet>
  );
}
