import { MESSAGE_MAX_PHOTOS } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { useAttachments } from '../../hooks/useAttachments';
import { radius, size, space, themedStyles, useColors } from '../../theme';
import { Icon, Notice, Touchable } from '../common';
import { Jpeg } from './Photo';

/** The photos of a message that is being written, and why any was left out. */
export function Attachments({ photos, busy, leftOut, remove }: ReturnType<typeof useAttachments>) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <>
      {leftOut === 'unreadable' && <Notice kind="error" text={t('errors.photo_unreadable')} />}
      {leftOut === 'tooMany' && <Notice text={t('messages.photos.full', { limit: MESSAGE_MAX_PHOTOS })} />}
      {(photos.length > 0 || busy) && (
        <View style={styles.row}>
          {photos.map((base64, index) => (
            <Touchable
              key={index}
              onPress={() => remove(index)}
              aria-label={t('messages.photos.remove', { number: index + 1 })}
              style={styles.tile}
            >
              <Jpeg base64={base64} style={styles.tile} aria-hidden />
              <View style={styles.cross}>
                <Icon name="x" size={size.iconSmall} color={colors.onHeader} />
              </View>
            </Touchable>
          ))}
          {busy && (
            <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.tile} />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.tile,
    backgroundColor: colors.tones.neutral.tint,
  },
  cross: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
