import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { radius, size, themedStyles, useColors, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const BREATH_MS = 1600;
const RING_SCALES = [
  [0.72, 0.8],
  [0.84, 1],
];

function useBreath(breathing: boolean) {
  const [breath] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!breathing) return;
    const to = (toValue: number) =>
      Animated.timing(breath, { toValue, duration: BREATH_MS, useNativeDriver: Platform.OS !== 'web' });
    const loop = Animated.loop(Animated.sequence([to(0), to(1)]));
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => shown && !reduced && loop.start());
    return () => {
      shown = false;
      loop.stop();
    };
  }, [breath, breathing]);

  return breath;
}

interface Props {
  text?: string;
  icon?: IconName;
  tone?: Tone;
  breathing?: boolean;
}

/** A short text or an icon in soft rings, which breathe while someone waits to show that the app is at work. */
export function Halo({ text, icon, tone = 'info', breathing = true }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const fill = { backgroundColor: colors.tones[tone].ink };
  const breath = useBreath(breathing);
  return (
    <View style={styles.halo} aria-hidden>
      {RING_SCALES.map((outputRange, index) => (
        <Animated.View
          key={index}
          style={[
            styles.ring,
            fill,
            { transform: [{ scale: breath.interpolate({ inputRange: [0, 1], outputRange }) }] },
          ]}
        />
      ))}
      <View style={[styles.disc, fill]}>
        {icon ? (
          <Icon name={icon} color={colors.card} size={size.iconHero} />
        ) : (
          <Text variant="title" allowFontScaling={false} style={styles.text}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  halo: {
    width: size.halo,
    height: size.halo,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    opacity: 0.1,
  },
  disc: {
    width: size.tileHero,
    height: size.tileHero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { color: colors.card },
}));
