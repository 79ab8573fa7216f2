import Constants from 'expo-constants';

const built: { serviceUrl?: string; mapboxPublicToken?: string } =
  Constants.expoConfig?.extra ?? {};

/** Settings that app.config.ts read from the environment when the app was built. */
export const serviceUrl: string | null = built.serviceUrl || null;
export const mapboxToken: string | null = built.mapboxPublicToken || null;
