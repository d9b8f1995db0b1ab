import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../store/connection';
import { useServerClock } from '../../store/serverClock';
import { space } from '../../theme';
import { formatDayAndTime } from '../../utils/format';
import { Notice } from './Notice';

/** `updatedAt` is by the device's clock, as React Query gives it. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const status = useConnection((connection) => connection.status);
  const serverAheadMs = useServerClock((clock) => clock.aheadMs);
  if (status === 'online') return null;

  const why = t(`common.offline.${status}`);
  const words = updatedAt
    ? { title: why, text: t('common.offline.updated', { when: formatDayAndTime(updatedAt + serverAheadMs) }) }
    : { text: why };
  return (
    <View style={styles.banner}>
      <Notice pinned kind="warning" icon="wifi-off" {...words} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
