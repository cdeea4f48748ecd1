import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { PhotoCamera } from '../features/onboarding/photo-camera.tsx';
import type { Device } from './device.ts';
import { biometrics, keychain } from './keychain.ts';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** The real modules of iOS and Android. */
export const phone: Device = {
  storage: AsyncStorage,
  keychain,
  biometrics,

  Camera: PhotoCamera,
  readPhoto: (uri) => new File(uri).bytes(),
  forgetPhotos() {
    const folder = new Directory(Paths.cache, 'Camera');
    if (folder.exists) folder.delete();
  },

  openSettings: () => void Linking.openSettings(),
  openWebsite: (url) => void Linking.openURL(url),

  onLink(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));

    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openCheckout(url, returnUrl) {
    // Ephemeral, so that iOS does not ask whether Pots may "sign in" with the provider.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },

  async askForPushToken() {
    // Android 13 asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync('account', {
      name: 'Pots',
      importance: Notifications.AndroidImportance.DEFAULT,
    });

    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;

    const token = await Notifications.getDevicePushTokenAsync();
    return { token: String(token.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  hideInAppSwitcher() {
    // Android blanks the switcher only together with screenshots.
    void (Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(1)
      : preventScreenCaptureAsync());
  },

  buzz: (feeling) => void notificationAsync(FEEDBACK[feeling]),
};
