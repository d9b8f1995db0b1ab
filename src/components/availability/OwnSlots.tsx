import { MINUTE_MS, type ClinicDay, type OwnSlot } from '@hemstund/contract';
import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOwnSlots, useRemoveSlot } from '../../hooks/useOwnSlots';
import { useConnection } from '../../store/connection';
import { showSnackbar } from '../../store/snackbar';
import { space, type Tone } from '../../theme';
import { errorText } from '../../utils/errorText';
import { formatClinicTime, formatTime } from '../../utils/format';
import { Card, EmptyState, IconButton, QueryView, Text } from '../common';

const TONES = { free: 'good', held: 'warning', booked: 'info', passed: 'neutral' } satisfies Record<
  string,
  Tone
>;

export function OwnSlots({ day }: { day: ClinicDay }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const empty = (
    <EmptyState icon="clock" title={t('availability.empty')} text={t('availability.emptyText')} />
  );

  return (
    <QueryView query={useOwnSlots(day)} empty={empty}>
      {(slots) => (
        <View role="list" style={styles.grid}>
          {slots.map((slot) => (
            <View key={slot.id} role="listitem" style={styles.cell}>
              <SlotTile slot={slot} now={now} />
            </View>
          ))}
        </View>
      )}
    </QueryView>
  );
}

function SlotTile({ slot: { id, start, status }, now }: { slot: OwnSlot; now: Date }) {
  const { t } = useTranslation();
  const removal = useRemoveSlot();
  const offline = useConnection((connection) => connection.status !== 'online');
  const state = status === 'free' && !isAfter(start, now) ? 'passed' : status;
  const time = formatClinicTime(start);

  // A promise, since this tile may be gone before a callback would run.
  const remove = () =>
    removal.mutateAsync({ params: { id } }).then(
      () => showSnackbar(t('availability.removed', { time })),
      (error) => showSnackbar(errorText(error)),
    );

  return (
    <Card style={styles.tile}>
      <View style={styles.words}>
        <Text variant="strong">{formatTime(start)}</Text>
        <Text variant="secondary" tone={TONES[state]}>
          {t(`availability.status.${state}`)}
        </Text>
      </View>
      {state === 'free' && (
        <IconButton
          icon="trash-2"
          label={t('availability.remove', { time })}
          disabled={offline || removal.isPending || removal.isSuccess}
          onPress={remove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '50%', maxWidth: '100%', padding: space.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
