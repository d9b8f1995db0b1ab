import type { ClinicDay } from '@hemstund/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { cx, size, space, themedStyles } from '../../theme';
import { formatDayParts, formatLongDay } from '../../utils/format';
import { choiceStyles } from './choiceStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  days: ClinicDay[];
  value: ClinicDay;
  onChange: (day: ClinicDay) => void;
  /** The days share the width, so that a whole week is in sight. */
  fitted?: boolean;
  /** Stands after the last day. */
  children?: ReactNode;
}

export function DayStrip({ days, value, onChange, fitted, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });

  return (
    <View role="radiogroup" aria-label={t('common.day')} style={styles.bleed}>
      <ScrollView ref={strip} horizontal contentContainerStyle={cx(styles, 'strip', { fitted })}>
        {days.map((day) => {
          const chosen = day === value;
          const { weekday, dayOfMonth } = formatDayParts(day);
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={chosen}
              aria-label={formatLongDay(day)}
              onPress={() => onChange(day)}
              onLayout={chosen ? bringIntoView : undefined}
              style={cx(styles, ['tile', fitted ? 'fittedDay' : 'day'], { chosen })}
            >
              <Text variant="secondary" style={chosen && styles.chosenText}>
                {weekday}
              </Text>
              <Text variant="heading" style={chosen && styles.chosenText}>
                {dayOfMonth}
              </Text>
            </Touchable>
          );
        })}
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The strip runs to the screen's edges, where a cut tile shows that there are more.
  bleed: { marginHorizontal: -space.lg },
  strip: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  day: { minWidth: size.dayTileWidth, minHeight: size.dayTileHeight, paddingHorizontal: space.sm },
  fitted: { flexGrow: 1, gap: space.xs },
  fittedDay: { flexGrow: 1, minWidth: size.touch, minHeight: size.dayTileHeight },
  ...choiceStyles(colors),
}));
