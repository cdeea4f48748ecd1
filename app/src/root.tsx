import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device.ts';
import { PaymentLinks } from './features/ideal/payment-links.tsx';
import { createI18n } from './i18n/i18n.ts';
import { Gate } from './navigation/gate.tsx';
import { SessionProvider } from './session/session-provider.tsx';
import { Button } from './ui/button.tsx';
import { useAreFontsReady } from './ui/fonts.ts';
import { Headline } from './ui/message.tsx';
import { Screen } from './ui/screen.tsx';
import { useColours } from './ui/theme.ts';

/** The whole app. An entry point says which device it runs on, and where the server is. */
export function Root({ device, apiUrl }: { device: Device; apiUrl: string }): ReactNode {
  const [i18n] = useState(createI18n);
  const areFontsReady = useAreFontsReady();
  const { canvas } = useColours();

  useEffect(() => device.hideInAppSwitcher(), [device]);

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: canvas }}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <PaymentLinks device={device}>
              <SessionProvider device={device} apiUrl={apiUrl}>
                {areFontsReady && <Gate />}
              </SessionProvider>
            </PaymentLinks>
          </ErrorBoundary>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('tryAgain')} onPress={resetErrorBoundary} />}>
      <Headline icon="warning" tone="warning" title={t('crashTitle')} text={t('crashText')} />
    </Screen>
  );
}
