import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnection } from '../../store/connection';
import { cx, radius, size, space, useColors, type IconName, type Palette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = ({ tones, ...colors }: Palette) => ({
  forward: { ink: colors.onForward, tint: colors.forward },
  secondary: tones.primary,
  // Outlined, since a red tint would pass for the staff's coral one.
  danger: { ink: tones.error.ink, tint: undefined },
  text: { ink: tones.primary.ink, tint: undefined },
});

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  /** A fuller name for screen readers, where several buttons share a label. Start it with the label. */
  spokenLabel?: string;
  compact?: boolean;
  busy?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string | false | null;
  needsConnection?: boolean;
}

export function Button({ label, kind = 'forward', icon, compact, busy, ...props }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const offline = useConnection((connection) => connection.status !== 'online');
  const reason = props.needsConnection && offline ? t('common.offline.disabled') : props.disabledReason;
  const { ink, tint } = reason ? colors.tones.neutral : looks(colors)[kind];

  return (
    <View style={styles.block}>
      <Touchable
        onPress={props.onPress}
        disabled={Boolean(reason || busy)}
        aria-label={props.spokenLabel ?? label}
        aria-busy={busy}
        style={[
          cx(styles, 'pill', { compact, outlined: kind === 'danger' && !reason }),
          { backgroundColor: tint, borderColor: ink },
        ]}
      >
        {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
        <Text variant={compact ? 'label' : 'strong'} centered style={{ color: ink }}>
          {label}
        </Text>
      </Touchable>
      {reason ? (
        <Text variant="secondary" centered>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.round}>
      <Icon name={icon} tone={props.disabled ? 'neutral' : 'primary'} color={color} size={size.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, maxWidth: '100%' },
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: size.rule },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
