import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx, size, space, themedStyles } from '../../theme';
import { formatClinicTime, formatLocalTime } from '../../utils/format';
import { choiceStyles } from './choiceStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Slot> {
  slots: Slot[];
  chosenId?: string;
  onChoose: (slot: Slot) => void;
}

export function TimeGrid<Slot extends { id: string; start: string }>({
  slots,
  chosenId,
  onChoose,
}: Props<Slot>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const choose = (slot: Slot) => {
    void selectionAsync();
    onChoose(slot);
  };

  return (
    <View role="group" aria-label={t('common.time')} style={styles.grid}>
      {slots.map((slot) => {
        const chosen = slot.id === chosenId;
        const localTime = formatLocalTime(slot.start);
        return (
          <View key={slot.id} style={styles.cell}>
            <Touchable
              aria-pressed={chosen}
              accessibilityState={{ selected: chosen }}
              onPress={() => choose(slot)}
              style={cx(styles, ['tile', 'time'], { chosen })}
            >
              <Text variant="strong" style={chosen && styles.chosenText}>
                {formatClinicTime(slot.start)}
              </Text>
              {localTime ? (
                <Text variant="badge" tone="neutral" centered style={chosen && styles.chosenText}>
                  {localTime}
                </Text>
              ) : null}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '33.3%', padding: space.xs },
  time: { minHeight: size.touch, padding: space.xs },
  ...choiceStyles(colors),
}));
