import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { isOnCall } from '../../services/mediaRoom/callMachine';
import { FRAME_TEXT_SCALE, radius, size, space, themedStyles } from '../../theme';
import { Icon, Text, useAnnouncement } from '../common';
import { useDeviceSwitches } from '../../hooks/useDeviceSwitches';

/** Why someone cannot be seen or heard. Screen readers are told each time it changes. */
export function CallLabels({ fullName }: { fullName: string }) {
  const [name] = fullName.split(' ');
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = useRoomState((room) => room.phase);
  const other = useRoomState((room) => room.other);
  const soundOnly = useRoomState((room) => room.choices.soundOnly) || other.soundOnly;
  const { microphone } = useDeviceSwitches();
  const live = phase === 'live';

  const labels = (
    [
      { shown: phase === 'ringing', icon: 'phone-call', text: t('call.phase.ringing') },
      { shown: phase === 'connecting' || !isOnCall(phase), icon: 'loader', text: t('call.phase.connecting') },
      { shown: live && soundOnly, icon: 'headphones', text: t('call.video.soundOnly') },
      {
        shown: live && other.cameraOff && !soundOnly,
        icon: 'video-off',
        text: t('call.video.otherOff', { name }),
      },
      { shown: live && other.muted, icon: 'mic-off', text: t('call.video.otherMuted', { name }) },
      { shown: microphone.off, icon: 'mic-off', text: t('call.video.ownMuted') },
    ] as const
  ).filter(({ shown }) => shown);
  useAnnouncement(labels.map(({ text }) => text).join('. '));

  return (
    <View role="status" aria-live="polite" style={styles.labels}>
      {labels.map(({ icon, text }) => (
        <View key={text} style={styles.label}>
          <Icon name={icon} size={size.iconSmall} />
          <Text variant="label" maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  labels: { flexShrink: 1, alignItems: 'center' },
  label: {
    maxWidth: '100%',
    marginBottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.overVideo,
  },
}));
