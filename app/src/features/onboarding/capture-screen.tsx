import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useProfileChange } from '../../api/profile.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen, TopBar } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { viewfinderShape } from '../camera/viewfinder.tsx';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation('onboarding', { keyPrefix: 'photos' });
  const { device } = useSession();
  const [photoUri, setPhotoUri] = useState<string>();

  // No picture of an ID stays behind on the phone.
  useEffect(() => () => device.forgetPhotos(), [device]);

  const upload = useProfileChange(async (api, uri: string) =>
    api.uploadPhoto({ kind, photo: await device.readPhoto(uri) }),
  );

  function retake(): void {
    upload.reset();
    setPhotoUri(undefined);
  }

  return (
    <Screen header={<TopBar title={t(`${kind}.title`)} />}>
      {photoUri ? (
        <>
          <Text colour="muted" isCentred>
            {t('check')}
          </Text>
          <Image
            source={{ uri: photoUri }}
            aria-label={t(`${kind}.title`)}
            resizeMode="contain"
            style={viewfinderShape}
          />
          <ErrorNotice error={upload.error} />
          <Button
            label={t('use')}
            onPress={() => upload.mutate(photoUri, { onSuccess: () => navigation.goBack() })}
            isBusy={upload.isPending}
          />
          <Button look="soft" label={t('retake')} onPress={retake} isDisabled={upload.isPending} />
        </>
      ) : (
        <device.Camera kind={kind} onPhoto={setPhotoUri} />
      )}
    </Screen>
  );
}
