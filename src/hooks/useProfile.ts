import { useEffect } from 'react';
import { useConnection } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { updateUser } from '../store/session';
import { useApiMutation, useApiQuery } from './useApi';
import { useUser } from './useUser';

const SAVES_USER = { onSuccess: updateUser, stale: ['GET /me'] } as const;

export const useSaveProfile = () => useApiMutation('PUT /me/profile', SAVES_USER);

/** Brings in changes made on another device, and has mail written in the language chosen on this one. */
export function useProfileSync(): void {
  const { data: latest } = useApiQuery('GET /me');
  useEffect(() => latest && updateUser(latest), [latest]);

  const { mutate: saveLanguage } = useApiMutation('PUT /me/language', SAVES_USER);
  const online = useConnection(({ status }) => status === 'online');
  const chosen = usePreferences(({ language }) => language);
  const saved = useUser().language;
  useEffect(() => {
    if (online && chosen && chosen !== saved) saveLanguage({ body: { language: chosen } });
  }, [online, chosen, saved, saveLanguage]);
}
