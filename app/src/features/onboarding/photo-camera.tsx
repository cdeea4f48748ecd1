import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraProps } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Middle } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { size } from '../../ui/theme.ts';
import { CameraPermission } from './camera-permission.tsx';

export function PhotoCamera({ kind, onPhoto }: CameraProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');

  const shoot = useMutation({
    mutationFn: async () => camera.current?.takePictureAsync({ quality: 0.7, imageType: 'jpg' }),
    onSuccess: (picture) => picture && onPhoto(picture.uri),
  });

  return (
    <CameraPermission why={t('photos.whyCamera')}>
      <Text colour="muted" isCentred>
        {t(`photos.${kind}.guide`)}
      </Text>

      <Middle style={viewfinder}>
        <CameraView
          ref={camera}
          facing={kind === 'selfie' ? 'front' : 'back'}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('broken')}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.guide, styles[kind]]} />
      </Middle>

      {(state === 'broken' || shoot.isError) && (
        <Notice title={t('camera.broken')} text={t('camera.brokenText')} />
      )}
      <Button
        icon="camera"
        label={t('photos.take')}
        onPress={shoot.mutate}
        isDisabled={state !== 'ready'}
        isBusy={shoot.isPending}
      />
    </CameraPermission>
  );
}

export const viewfinder = {
  flexGrow: 1,
  minHeight: 280,
  borderRadius: size.corner,
  overflow: 'hidden',
  backgroundColor: 'black',
} as const;

const styles = StyleSheet.create({
  guide: { borderWidth: 3, borderColor: 'white' },
  document: { width: '86%', aspectRatio: 1.586, borderRadius: 14 },
  selfie: { width: 200, height: 260, borderRadius: 100 },
});
