import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '../services/connection';
import { followLanguage } from '../services/language';
import { rememberOpeningLink, watchVisitLinks } from '../services/linkedVisit';
import { usePreferences } from '../store/preferences';
import { useServerClock } from '../store/serverClock';
import { useSession } from '../store/session';
import { useSignIn } from '../store/signIn';
import { FONT_FILES } from '../theme';
import { stopAll } from '../utils/stopAll';

const SAVED_STORES = [useSession, useSignIn, usePreferences, useServerClock];

async function restore(): Promise<void> {
  await Promise.all(SAVED_STORES.map((store) => store.persist.rehydrate()));
  await rememberOpeningLink();
}

/** True once the fonts and what the device has saved are loaded. The splash stays until then. */
export function useStartUp(): boolean {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadAsync(FONT_FILES), restore()]).then(() => setLoaded(true));
    return followLanguage();
  }, []);

  useEffect(() => {
    if (!loaded) return;
    hide();
    return stopAll(watchConnection(), watchVisitLinks());
  }, [loaded]);

  return loaded;
}
