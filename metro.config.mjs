import { env } from 'node:process';
import metroConfig from 'expo/metro-config.js';

export default {
  ...metroConfig.getDefaultConfig(import.meta.dirname),
  // These are written into the web bundle, and Metro would go on serving an earlier build's values.
  cacheVersion: JSON.stringify([env.EXPO_PUBLIC_API_URL, env.EXPO_PUBLIC_SENTRY_DSN]),
};
