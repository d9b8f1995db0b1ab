import { SECOND_MS } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { useNow } from '../../hooks/useNow';
import type { Quality } from '../../services/mediaRoom/types';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles, useColors, type Tone } from '../../theme';
import { formatMinutesAndSeconds } from '../../utils/format';
import { Text } from '../common';
import { VideoLabel } from './VideoLabel';

const SIGNAL: Record<Quality, { bars: number; tone: Tone }> = {
  good: { bars: 3, tone: 'good' },
  fair: { bars: 2, tone: 'warning' },
  poor: { bars: 1, tone: 'error' },
};

/** Whom the call is with, for how long, and what its statistics say of encryption and quality. */
export function CallFacts({ name, answeredAt }: { name: string; answeredAt: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const encrypted = useRoomState((room) => room.encrypted);
  const quality = useRoomState((room) => room.quality);

  return (
    <View style={styles.facts}>
      <View style={styles.plate}>
        <Text variant="strong" role="heading" aria-level={1} maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
          {name}
        </Text>
        {answeredAt && <Timer since={answeredAt} />}
      </View>
      {encrypted && <VideoLabel icon="lock" tone="good" text={t('call.video.encrypted')} />}
      {quality && (
        <VideoLabel text={t(`call.video.quality.${quality}`)}>
          <SignalBars {...SIGNAL[quality]} />
        </VideoLabel>
      )}
    </View>
  );
}

function Timer({ since }: { since: string }) {
  const styles = useStyles();
  const now = useNow(SECOND_MS);
  return (
    <Text
      role="timer"
      variant="secondary"
      tone="neutral"
      style={styles.timer}
      maxFontSizeMultiplier={FRAME_TEXT_SCALE}
    >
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
  facts: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.overVideo,
  },
  timer: { fontVariant: ['tabular-nums'] },
  signal: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs },
  bar: { width: size.track, borderRadius: size.rule },
}));
