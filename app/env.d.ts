/** Expo writes these into the bundle when it is built. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };
