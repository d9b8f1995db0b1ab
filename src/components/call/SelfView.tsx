import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { radius, size, softShadow, themedStyles } from '../../theme';
import { OwnPicture } from './OwnPicture';

const SHARE_OF_SHORT_SIDE = 0.26;
const ASPECT = 4 / 3;

/** The own picture in a corner of the call, turned the way the device is. */
export function SelfView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const short = Math.min(Math.min(width, height) * SHARE_OF_SHORT_SIDE, size.selfView);
  const long = short * ASPECT;
  return (
    <View
      style={[styles.frame, width > height ? { width: long, height: short } : { width: short, height: long }]}
    >
      <OwnPicture small absent={t('call.video.ownOff')} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.headerTrack,
    backgroundColor: colors.card,
    ...softShadow(colors),
  },
}));
