import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/use-session.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

/** Asks first, because getting back in takes more than the passcode. */
export function LogOutButton({ isIcon }: { isIcon?: boolean }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'logOut' });
  const { end } = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const ask = { label: t('action'), icon: 'logOut', onPress: () => setIsAsking(true) } as const;

  return (
    <>
      {isIcon ? <IconButton {...ask} /> : <Button look="plain" {...ask} />}

      {isAsking && (
        <Sheet title={t('question')} onClose={() => setIsAsking(false)}>
          <Text colour="muted" isCentred>
            {t('text')}
          </Text>
          <Button look="danger" label={t('action')} onPress={() => end('loggedOut')} />
          <Button look="plain" label={t('stay')} onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
