import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';
import { FRAME_TEXT_SCALE, size, useColors, type Tone } from '../../theme';
import { Text } from '../common';

interface Props {
  /** In any unit, the same for both. */
  left: number;
  whole: number;
  figure: string;
  unit?: string;
  spokenLabel: string;
  tone: Tone;
  large?: boolean;
}

export function CountdownRing({ left, whole, figure, unit, spokenLabel, tone, large }: Props) {
  const { ink, tint } = useColors().tones[tone];
  return (
    <View accessible role="timer" aria-label={spokenLabel} style={styles.ring}>
      {/* The ring's own timer stops while the app is away, so it is redrawn from the server's clock instead. */}
      <CountdownCircleTimer
        key={`${left}/${whole}`}
        duration={whole}
        initialRemainingTime={Math.min(left, whole)}
        size={large ? size.ringLarge : size.ring}
        strokeWidth={size.ringStroke}
        colors={ink as ColorHex}
        trailColor={tint as ColorHex}
      >
        {() => (
          <>
            <Text variant={large ? 'title' : 'heading'} tone={tone} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
              {figure}
            </Text>
            {unit ? (
              <Text
                variant="badge"
                tone="neutral"
                maxFontSizeMultiplier={FRAME_TEXT_SCALE}
                style={styles.unit}
              >
                {unit}
              </Text>
            ) : null}
          </>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center' }, unit: { marginTop: -size.track } });
