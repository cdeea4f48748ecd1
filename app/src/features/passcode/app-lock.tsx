import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { IsCoveredContext } from '../../ui/sheet.tsx';
import { OnTapContext } from '../../ui/tappable.tsx';
import { IdleTimer } from './idle-timer.ts';
import { UnlockScreen } from './unlock-screen.tsx';

const CHECK_EVERY_MS = 1000;

/** Covers its children while locked. They stay mounted, so a half-typed payment is still there. */
export function AppLock({
  startsLocked,
  children,
}: PropsWithChildren<{ startsLocked: boolean }>): ReactNode {
  const [state, setState] = useState<'neverOpened' | 'open' | 'locked'>(
    startsLocked ? 'neverOpened' : 'open',
  );
  const [idle] = useState(() => new IdleTimer());
  const isLocked = state !== 'open';

  useEffect(() => {
    if (isLocked) return undefined;

    function lockIfIdle(): void {
      if (!idle.hasRunOut()) return;

      Keyboard.dismiss();
      setState('locked');
    }

    idle.restart();
    const timer = setInterval(lockIfIdle, CHECK_EVERY_MS);
    const listener = AppState.addEventListener('change', lockIfIdle);

    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [idle, isLocked]);

  function noteTouch(): false {
    idle.restart();
    return false;
  }

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={noteTouch}
        style={[styles.fill, isLocked && styles.covered]}
      >
        <IsCoveredContext value={isLocked}>
          <OnTapContext value={idle.restart}>{state !== 'neverOpened' && children}</OnTapContext>
        </IsCoveredContext>
      </View>

      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen onUnlock={() => setState('open')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
