import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../common';

export function SettingsLink() {
  const { t } = useTranslation();
  return (
    <Button compact kind="secondary" label={t('call.settings.open')} onPress={() => Linking.openSettings()} />
  );
}
