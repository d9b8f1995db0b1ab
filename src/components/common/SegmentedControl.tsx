import { View } from 'react-native';
import { cx, radius, size, space, themedStyles } from '../../theme';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.count ? `${option.label} ${option.count}` : option.label}
            onPress={() => onChange(option.value)}
            style={cx(styles, 'segment', { chosen, half: options.length === 2 })}
          >
            <Text variant="label" centered style={chosen && styles.chosenText}>
              {option.label}
            </Text>
            {option.count ? <CountBadge count={option.count} /> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.header,
    borderWidth: size.rule,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  half: { minWidth: '48%' },
  chosen: { backgroundColor: colors.primary },
  chosenText: { color: colors.onPrimary },
}));
