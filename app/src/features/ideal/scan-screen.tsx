import { parseIdealLink } from '@pots/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/notice.tsx';
import { Screen, TopBar } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { CameraPermission } from '../camera/camera-permission.tsx';
import { Viewfinder } from '../camera/viewfinder.tsx';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation(['ideal', 'errors', 'ui']);
  const [text, setText] = useState('');
  const [found, setFound] = useState<{ text: string; by: 'camera' | 'hand' }>();

  const link = found && parseIdealLink(found.text);
  const requestId = link?.ok ? link.value : undefined;
  const fault = link && !link.ok ? link.reason : undefined;

  // From an effect, because the camera reports one code many times a second.
  useEffect(() => {
    if (requestId) navigation.replace('IdealPayment', { requestId });
  }, [navigation, requestId]);

  const submit = (): void => setFound({ text, by: 'hand' });

  return (
    <Screen
      header={<TopBar exit="close" title={t('title')} />}
      footer={<Button label={t('ui:continue')} onPress={submit} isDisabled={text === ''} />}
    >
      <CameraPermission why={t('whyCamera')}>
        <Text colour="muted" isCentred>
          {t('aim')}
        </Text>
        <Viewfinder
          guide="qr"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => setFound({ text: data, by: 'camera' })}
        />
        <FieldError text={fault && found?.by === 'camera' ? t('otherCode') : undefined} isCentred />
      </CameraPermission>

      <TextField
        label={t('link')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={fault && found?.by === 'hand' ? t(`errors:${fault}`) : undefined}
      />
    </Screen>
  );
}
