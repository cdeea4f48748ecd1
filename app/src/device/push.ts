import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from './device.ts';

export const push: Push = {
  async askForToken() {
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

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  voidToken: () => Notifications.unregisterForNotificationsAsync(),
};
