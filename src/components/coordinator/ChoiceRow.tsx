import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../common';

interface Props {
  label: string;
  value: string;
  onChange?: () => void;
}

/** Something that has been chosen, and the way back to choose again. */
export function ChoiceRow({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="secondary">{label}</Text>
        <Text variant="strong">{value}</Text>
      </View>
      {onChange && (
        <IconButton
          icon="edit-2"
          label={t('coordinator.book.change', { what: label.toLowerCase() })}
          onPress={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
