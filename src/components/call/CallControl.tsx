import { View } from 'react-native';
import {
  cx,
  FRAME_TEXT_SCALE,
  radius,
  size,
  space,
  themedStyles,
  useColors,
  type IconName,
} from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface Props {
  icon: IconName;
  label: string;
  /** A fuller name for screen readers. Start it with the label. */
  spokenLabel?: string;
  onPress: () => void;
  /** The device is off, which the control shows by turning light. */
  off?: boolean;
  hangsUp?: boolean;
  disabled?: boolean;
}

export function CallControl({ icon, label, spokenLabel = label, off, hangsUp, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = off ? colors.page : colors.onDanger;
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel}
      style={cx(styles, 'control', { disabled: props.disabled })}
    >
      <View style={cx(styles, 'disc', { off, hangsUp })}>
        <Icon name={icon} color={ink} size={size.iconLarge} />
      </View>
      <Text variant="badge" centered maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
  disc: {
    width: size.callControl,
    height: size.callControl,
    marginVertical: (size.hangUp - size.callControl) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.controlOverVideo,
  },
  off: { backgroundColor: colors.text },
  hangsUp: { width: size.hangUp, height: size.hangUp, marginVertical: 0, backgroundColor: colors.danger },
}));
