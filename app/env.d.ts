/** Expo reads these when the app is built. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string; GOOGLE_SERVICES_FILE?: string } };
