import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { cx, radius, size, softShadow, space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, disabled, style, children }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** From this text size on, names need the room that the tile would take. */
const LARGE_TEXT_SCALE = 1.5;

interface CardRowProps {
  title: string;
  subtitle?: string | null;
  /** An icon tile or initials. */
  leading?: ReactNode;
  /** A badge. It moves under the words when they need the room. */
  trailing?: ReactNode;
  chevron?: boolean;
}

export function CardRow({ title, subtitle, leading, trailing, chevron }: CardRowProps) {
  const styles = useStyles();
  const largeText = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  return (
    <View style={styles.row}>
      {!largeText && leading}
      <View style={styles.middle}>
        <View style={cx(styles, 'words', { largeText })}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {chevron && <Icon name="chevron-right" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...softShadow(colors),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: size.textColumn },
  largeText: { flexBasis: '100%' },
  trailing: { maxWidth: '100%' },
}));
