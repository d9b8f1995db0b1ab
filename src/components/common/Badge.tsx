import { View } from 'react-native';
import {
  FRAME_TEXT_SCALE,
  radius,
  size,
  space,
  themedStyles,
  useColors,
  type IconName,
  type Tone,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'primary', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const styles = useStyles();
  const { tones } = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A bare number, so whatever holds it must say what is counted. */
export function CountBadge({ count }: { count: number | string }) {
  const styles = useStyles();
  return (
    <View style={styles.count} aria-hidden>
      <Text variant="badge" style={styles.countText} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  count: {
    minWidth: size.icon,
    minHeight: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.forward,
  },
  countText: { color: colors.onForward },
}));
