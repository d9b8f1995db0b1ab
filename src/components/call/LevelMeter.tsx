import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { cx, radius, size, space, themedStyles } from '../../theme';

const BARS = 6;

export function LevelMeter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = useRoomState((room) => Math.round(room.microphoneLevel * BARS));
  return (
    <View
      accessible
      role="meter"
      aria-label={t('call.check.level')}
      aria-valuemin={0}
      aria-valuemax={BARS}
      aria-valuenow={level}
      style={styles.meter}
    >
      {Array.from({ length: BARS }, (_, index) => (
        <View key={index} style={cx(styles, 'bar', { lit: index < level })} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { flexDirection: 'row', gap: space.xxs },
  bar: {
    width: size.track,
    height: size.iconSmall,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
  lit: { backgroundColor: colors.tones.good.ink },
}));
