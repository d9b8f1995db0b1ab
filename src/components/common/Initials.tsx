import { View } from 'react-native';
import { cx, radius, size, themedStyles } from '../../theme';
import { Text } from './Text';

export function initialsOf(name: string) {
  const [first, ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return [first, rest.at(-1)].join('').toUpperCase();
}

export function Initials({ name, hero }: { name: string; hero?: boolean }) {
  const styles = useStyles();
  return (
    <View style={cx(styles, 'circle', { hero })} aria-hidden>
      <Text variant={hero ? 'title' : 'strong'} allowFontScaling={false} style={styles.letters}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.info.ink,
  },
  letters: { color: colors.card },
  hero: { width: size.tileHero, height: size.tileHero },
}));
