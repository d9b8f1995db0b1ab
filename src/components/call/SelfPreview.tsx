import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRoomState } from '../../hooks/useMediaRoom';
import type { RoomState } from '../../services/mediaRoom/types';
import { cx, radius, space, themedStyles, useColors } from '../../theme';
import { IconButton } from '../common';
import { OwnPicture } from './OwnPicture';
import { hasFailed, useDeviceSwitches } from '../../hooks/useDeviceSwitches';

function whyNoPicture({ camera, choices }: RoomState) {
  if (choices.cameraOff || choices.soundOnly) return 'call.video.ownOff';
  return hasFailed(camera) ? 'call.check.noPicture' : 'call.check.allow';
}

export function SelfPreview() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const switches = useDeviceSwitches();
  const camera = useRoomState((room) => room.camera);
  const blank = useRoomState((room) => room.localStream === null);
  const absent = useRoomState(whyNoPicture);
  const shape = width > height ? 'wide' : 'upright';

  return (
    <View style={[cx(styles, 'preview', { blank }), styles[hasFailed(camera) ? 'empty' : shape]]}>
      <OwnPicture absent={t(absent)} />
      {camera === 'ok' && (
        <View style={styles.switches}>
          {Object.entries(switches).map(([device, { off, ...button }]) => (
            <View key={device} style={cx(styles, 'disc', { off })}>
              <IconButton {...button} color={off ? colors.page : colors.text} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  blank: { backgroundColor: colors.tones.primary.tint },
  upright: { aspectRatio: 4 / 3 },
  wide: { aspectRatio: 2 },
  empty: { paddingVertical: space.md },
  switches: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
  disc: { borderRadius: radius.round, backgroundColor: colors.overVideo },
  off: { backgroundColor: colors.text },
}));
