import type { QueueEntry } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCancelVisit } from '../../hooks/useBooking';
import { space } from '../../theme';
import { Button, ConfirmDialog } from '../common';
import { QueueList } from '../staff/QueueList';

export function ManagedQueue() {
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <QueueList renderAction={(entry) => <RemoveButton {...entry} />} />
    </ScrollView>
  );
}

/** The dialog goes with its row, so a patient who is taken meanwhile does not have their call cancelled. */
function RemoveButton({ visitId, patient: { name } }: QueueEntry) {
  const { t } = useTranslation();
  const cancel = useCancelVisit();
  const [asking, setAsking] = useState(false);
  const label = t('coordinator.queue.remove');

  return (
    <>
      <Button
        compact
        needsConnection
        kind="danger"
        label={label}
        spokenLabel={`${label}: ${name}`}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        needsConnection
        visible={asking}
        title={t('coordinator.queue.removeTitle', { name })}
        text={t('coordinator.queue.removeText')}
        confirmLabel={t('coordinator.queue.removeConfirm')}
        dismissLabel={t('coordinator.queue.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() =>
          cancel.mutate(
            { params: { id: visitId }, body: { forClinic: true } },
            { onSuccess: () => setAsking(false) },
          )
        }
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg },
});
