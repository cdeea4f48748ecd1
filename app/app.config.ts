import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Android gives out no push token without the bank's own Firebase project. */
export default function withFirebase({ config }: ConfigContext): Partial<ExpoConfig> {
  const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;

  return { ...config, android: { ...config.android, googleServicesFile } };
}
