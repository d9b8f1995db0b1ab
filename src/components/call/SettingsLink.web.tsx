import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMediaRoom } from '../../hooks/useMediaRoom';
import { space } from '../../theme';
import { Badge, Button, PlainDialog, Text } from '../common';

const STEPS = ['find', 'choose', 'allow'] as const;

/** A page may not open the browser's settings, so it shows the way there. */
export function SettingsLink() {
  const { t } = useTranslation();
  const room = useMediaRoom();
  const [shown, setShown] = useState(false);

  function comeBack() {
    setShown(false);
    room.checkDevices();
  }

  return (
    <>
      <Button compact kind="secondary" label={t('call.settings.open')} onPress={() => setShown(true)} />
      <PlainDialog visible={shown} title={t('call.settings.title')} onDismiss={comeBack}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <Badge label={String(index + 1)} />
            <Text>{t(`call.settings.${step}`)}</Text>
          </View>
        ))}
        <Button label={t('common.done')} onPress={comeBack} />
      </PlainDialog>
    </>
  );
}

const styles = StyleSheet.create({ step: { flexDirection: 'row', gap: space.md } });
