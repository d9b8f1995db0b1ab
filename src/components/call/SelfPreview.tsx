import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import type { RoomState } from '../../services/mediaRoom/types';
import { cx, radius, space, themedStyles, useColors } from '../../theme';
import { IconButton } from '../common';
import { OwnPicture } from './OwnPicture';
import { hasFailed, useDeviceSwitches } from '../../hooks/useDeviceSwitches';
import { VideoLabel } from './VideoLabel';

const SHARE_OF_WINDOW = { large: 0.32, small: 0.22 };

function whyNoPicture({ camera, choices }: RoomState) {
  if (choices.cameraOff || choices.soundOnly) return 'call.video.ownOff';
  return hasFailed(camera) ? 'call.check.noPicture' : 'call.check.allow';
}

export function SelfPreview({ small }: { small?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const switches = useDeviceSwitches();
  const filming = useRoomState((room) => room.localStream !== null);
  const failed = useRoomState((room) => hasFailed(room.camera));
  const absent = useRoomState(whyNoPicture);
  const minHeight = failed ? 0 : height * SHARE_OF_WINDOW[small ? 'small' : 'large'];

  return (
    <View style={[styles.preview, { minHeight }]}>
      <OwnPicture absent={t(absent)} />
      <View style={styles.foot}>
        <View style={styles.privacy}>
          {filming && <VideoLabel icon="eye-off" text={t('call.check.private')} />}
        </View>
        {Object.entries(switches).map(([device, { off, ...button }]) => (
          <View key={device} style={cx(styles, 'disc', { off })}>
            <IconButton {...button} color={off ? colors.page : colors.text} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tones.primary.tint,
  },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  privacy: { flex: 1, alignItems: 'flex-start' },
  disc: { borderRadius: radius.round, backgroundColor: colors.overVideo },
  off: { backgroundColor: colors.text },
}));
