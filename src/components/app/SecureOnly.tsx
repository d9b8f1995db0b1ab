import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '../common';

/** Over plain http a browser withholds random ids and the camera, and health data would travel unencrypted. */
export function SecureOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  if (Platform.OS !== 'web' || 'randomUUID' in crypto) return children;
  return (
    <EmptyState
      icon="unlock"
      tone="warning"
      title={t('app.notSecure.title')}
      text={t('app.notSecure.text')}
    />
  );
}
