import { dayOf } from '@pots/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountContext, useIsOffline, useLiveOverview } from '../api/overview.ts';
import { LogOutButton } from '../features/auth/log-out-button.tsx';
import { useFormat } from '../i18n/format.ts';
import { Icon } from '../ui/icon.tsx';
import { NotLoaded } from '../ui/loaded.tsx';
import { useAnnouncement } from '../ui/notice.tsx';
import { Screen, useEdges } from '../ui/screen.tsx';
import { Inline } from '../ui/stack.tsx';
import { Text } from '../ui/text.tsx';
import { size, useColours } from '../ui/theme.ts';
import { useToday } from '../ui/use-now.ts';

/** Loads the account once for all screens, keeps it fresh, and says so when it cannot. */
export function LiveAccount({ children }: PropsWithChildren): ReactNode {
  const overview = useLiveOverview();
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();

  if (!overview.data) {
    return (
      <Screen footer={overview.errorUpdateCount > 0 && <LogOutButton />}>
        <NotLoaded query={overview} />
      </Screen>
    );
  }

  return (
    <AccountContext value={overview.data}>
      {isOffline && <OfflineBanner updatedAt={new Date(overview.dataUpdatedAt)} />}
      <SafeAreaInsetsContext value={isOffline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </AccountContext>
  );
}

function OfflineBanner({ updatedAt }: { updatedAt: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const day = dayOf(updatedAt);
  const time = format.time(updatedAt);
  const text = t('offlineSince', {
    when: day === useToday() ? time : `${format.date(day)}, ${time}`,
  });
  useAnnouncement(text);

  return (
    <Inline
      role="status"
      gap={8}
      style={{
        paddingHorizontal: size.margin,
        paddingTop: useEdges().top,
        paddingBottom: size.gap,
        backgroundColor: useColours().warningGround,
      }}
    >
      <Icon name="offline" colour="warning" size={16} />
      <Text variant="label" colour="warning" style={{ flex: 1 }}>
        {text}
      </Text>
    </Inline>
  );
}
