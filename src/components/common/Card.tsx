import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, softShadow, space, themedStyles } from '../../theme';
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
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.middle}>
        <View style={styles.words}>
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
  trailing: { maxWidth: '100%' },
}));
