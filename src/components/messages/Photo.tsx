import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Modal, View, type ImageProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhoto } from '../../hooks/useThreads';
import { CallTheme, radius, size, space, themedStyles, useColors } from '../../theme';
import { Button, Icon, Touchable } from '../common';

export function Jpeg({ base64, ...props }: ImageProps & { base64: string }) {
  return (
    <Image {...props} source={{ uri: `data:image/jpeg;base64,${base64}` }} accessibilityIgnoresInvertColors />
  );
}

/** A photo in a message. A tap shows the whole of it. */
export function Photo({ base64, number }: { base64: string; number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        aria-label={t('messages.photos.open', { number })}
        style={styles.tile}
      >
        <Jpeg base64={base64} style={styles.fill} aria-hidden />
      </Touchable>
      {open && (
        <CallTheme>
          <Viewer
            base64={base64}
            name={t('messages.photos.name', { number })}
            onClose={() => setOpen(false)}
          />
        </CallTheme>
      )}
    </>
  );
}

export function SentPhoto({ url, number }: { url: string; number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { data, error, refetch } = usePhoto(url);
  if (data) return <Photo base64={data} number={number} />;
  return error ? (
    <Touchable onPress={refetch} aria-label={t('messages.photos.reload', { number })} style={styles.tile}>
      <Icon name="refresh-cw" />
    </Touchable>
  ) : (
    <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.tile} />
  );
}

function Viewer({ base64, name, onClose }: { base64: string; name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal aria-label={name} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom + space.lg }]}>
        <Jpeg base64={base64} accessible aria-label={name} resizeMode="contain" style={styles.fill} />
        <Button kind="secondary" icon="x" label={t('common.close')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: size.photo,
    height: size.photo,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.tones.neutral.tint,
  },
  fill: { flex: 1, width: '100%' },
  viewer: { flex: 1, alignItems: 'center', gap: space.lg, backgroundColor: colors.page },
}));
