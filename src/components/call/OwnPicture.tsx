import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import { FRAME_TEXT_SCALE, size, space } from '../../theme';
import { Icon, Text } from '../common';
import { VideoView } from './VideoView';

/** What the own camera sees, as in a mirror while it faces the person. Without a picture it says `absent`. */
export function OwnPicture({ absent, small }: { absent: string; small?: boolean }) {
  const { t } = useTranslation();
  const stream = useRoomState((room) => room.localStream);
  const mirrored = useRoomState((room) => room.choices.facing === 'user');
  if (stream)
    return <VideoView stream={stream} whose="own" label={t('call.video.own')} mirrored={mirrored} />;

  return (
    <View style={styles.absent}>
      <Icon name="video-off" size={size.iconLarge} />
      <Text variant={small ? 'badge' : 'label'} centered maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {absent}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  absent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
});
