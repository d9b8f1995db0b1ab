import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles, type IconName, type Tone } from '../../theme';
import { Icon, Text } from '../common';

interface Props {
  text: string;
  icon?: IconName;
  tone?: Tone;
  large?: boolean;
  /** Drawn in place of an icon. */
  children?: ReactNode;
}

/** Words that can be read over any picture. */
export function VideoLabel({ text, icon, tone, large, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      {icon ? <Icon name={icon} tone={tone} size={size.iconSmall} /> : children}
      <Text variant={large ? 'label' : 'badge'} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.tile,
    backgroundColor: colors.overVideo,
  },
}));
