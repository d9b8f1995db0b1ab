import { SECOND_MS } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useNow } from '../../hooks/useNow';
import type { Quality } from '../../services/mediaRoom/types';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles, useColors, type Tone } from '../../theme';
import { formatMinutesAndSeconds } from '../../utils/format';
import { Icon, Text } from '../common';

const SIGNAL: Record<Quality, { bars: number; tone: Tone }> = {
  good: { bars: 3, tone: 'good' },
  fair: { bars: 2, tone: 'warning' },
  poor: { bars: 1, tone: 'error' },
};

const SMALL = { variant: 'badge', maxFontSizeMultiplier: FRAME_TEXT_SCALE } as const;

/** Whom the call is with, for how long, and what its statistics say of encryption and quality. */
export function CallFacts({ name, answeredAt }: { name: string; answeredAt: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const encrypted = useRoomState((room) => room.encrypted);
  const quality = useRoomState((room) => room.quality);

  return (
    <View style={styles.plate}>
      <Text
        variant="strong"
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={FRAME_TEXT_SCALE}
      >
        {name || t('call.title')}
      </Text>
      <View style={styles.line}>
        {answeredAt && <Timer since={answeredAt} />}
        {encrypted && (
          <View style={styles.fact}>
            <Icon name="lock" tone="good" size={size.iconSmall} />
            <Text {...SMALL}>{t('call.video.encrypted')}</Text>
          </View>
        )}
      </View>
      {quality && (
        <View style={styles.fact}>
          <SignalBars {...SIGNAL[quality]} />
          <Text {...SMALL}>{t(`call.video.quality.${quality}`)}</Text>
        </View>
      )}
    </View>
  );
}

function Timer({ since }: { since: string }) {
  const styles = useStyles();
  const now = useNow(SECOND_MS);
  return (
    <Text role="timer" {...SMALL} style={styles.timer}>
      {formatMinutesAndSeconds(now.getTime() - Date.parse(since))}
    </Text>
  );
}

function SignalBars({ bars, tone }: (typeof SIGNAL)[Quality]) {
  const styles = useStyles();
  const { tones, outline } = useColors();
  return (
    <View style={styles.signal}>
      {[1, 2, 3].map((bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            { height: bar * size.track, backgroundColor: bar <= bars ? tones[tone].ink : outline },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    flexShrink: 1,
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.overVideo,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Poppins' digits differ in width, which would nudge the badge every second.
  timer: { minWidth: size.touch },
  signal: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs },
  bar: { width: size.track, borderRadius: size.rule },
}));
