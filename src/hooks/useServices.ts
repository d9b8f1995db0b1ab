import { createContext, use } from 'react';
import type { MediaRoom } from '../services/mediaRoom/types';

/** What the entry point hands the app. */
export interface Services {
  loadMediaRoom(): Promise<MediaRoom>;
  reportCrash(error: unknown): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('ServicesContext has no provider.');
  return services;
}
