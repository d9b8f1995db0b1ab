import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { cx, radius, size as sizes, useColors, type IconName, type Tone } from '../../theme';

interface Props {
  name: IconName;
  tone?: Tone;
  color?: string;
  size?: number;
}

/** Hidden from screen readers: the words beside it, or its control's name, carry the meaning. */
export function Icon({ name, tone = 'neutral', color, size = sizes.icon }: Props) {
  const { tones } = useColors();
  return <Feather name={name} size={size} color={color ?? tones[tone].ink} aria-hidden />;
}

export function IconTile({ icon, tone = 'primary', hero }: { icon: IconName; tone?: Tone; hero?: boolean }) {
  const { tones } = useColors();
  return (
    <View style={[cx(styles, 'tile', { hero }), { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={hero ? sizes.iconHero : sizes.iconLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hero: { width: sizes.tileHero, height: sizes.tileHero, borderRadius: radius.header },
});
