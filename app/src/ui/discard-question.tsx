import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { Sheet } from './sheet.tsx';

/** Asks before a screen with typed text is left. */
export function DiscardQuestion({ hasInput }: { hasInput: boolean }): ReactNode {
  const { t } = useTranslation('ui', { keyPrefix: 'discard' });
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);

  // Only while on top: a finished payment removes this screen from under its result.
  usePreventRemove(useIsFocused() && hasInput, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  return (
    <Sheet title={t('question')} onClose={stay}>
      <Button look="danger" label={t('action')} onPress={() => navigation.dispatch(leaving)} />
      <Button look="plain" label={t('keep')} onPress={stay} />
    </Sheet>
  );
}
