import Constants from 'expo-constants';
import { defaultApiUrl } from './defaultApiUrl';

const extra: { apiUrl?: string; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

export const config = {
  apiUrl: (extra.apiUrl || defaultApiUrl()).replace(/\/$/, ''),
  sentryDsn: extra.sentryDsn,
};
