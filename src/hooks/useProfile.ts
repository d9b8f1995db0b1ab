import { useEffect } from 'react';
import { useConnection } from '../store/connection';
import { updateUser, useSession } from '../store/session';
import { useApiMutation, useApiQuery } from './useApi';

const SAVES_USER = { onSuccess: updateUser, stale: ['GET /me'] } as const;

export const useSaveProfile = () => useApiMutation('PUT /me/profile', SAVES_USER);

/** Brings in changes made on another device, and tells the server of a newly chosen language. */
export function useProfileSync(): void {
  const { data: latest } = useApiQuery('GET /me');
  useEffect(() => latest && updateUser(latest), [latest]);

  const { mutate: saveLanguage } = useApiMutation('PUT /me/language', SAVES_USER);
  const online = useConnection(({ status }) => status === 'online');
  const language = useSession(({ unsentLanguage }) => unsentLanguage);
  useEffect(() => {
    if (!online || !language) return;
    saveLanguage({ body: { language } }, { onSuccess: () => useSession.setState({ unsentLanguage: null }) });
  }, [online, language, saveLanguage]);
}
