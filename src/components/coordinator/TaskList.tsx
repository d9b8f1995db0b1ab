import type { Task } from '@hemstund/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCloseTask, useTasks } from '../../hooks/useCoordinator';
import { formatDay, formatPrice } from '../../utils/format';
import { Button, Card, CardRow, ConfirmDialog, EmptyState, IconTile, Text } from '../common';
import { PagedList } from '../common/PagedList';
import { shownStart } from '../visits/visitWords';

const TILES = {
  follow_up: <IconTile icon="repeat" />,
  refund_failed: <IconTile icon="alert-triangle" tone="warning" />,
};

export function TaskList() {
  const { t } = useTranslation();
  const [closing, setClosing] = useState<Task | null>(null);

  return (
    <>
      <PagedList
        query={useTasks()}
        empty={
          <EmptyState
            icon="check-circle"
            title={t('coordinator.tasks.empty')}
            text={t('coordinator.tasks.emptyText')}
          />
        }
        renderItem={(task) => <TaskCard task={task} onClose={() => setClosing(task)} />}
      />
      {closing && <CloseTaskDialog task={closing} onDismiss={() => setClosing(null)} />}
    </>
  );
}

function TaskCard({ task: { id, kind, visit }, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = {
    specialist: visit.specialist?.name,
    day: formatDay(shownStart(visit)),
    price: formatPrice(visit.priceSek),
  };

  return (
    <Card>
      <CardRow
        leading={TILES[kind]}
        title={visit.patient.name}
        subtitle={t(`coordinator.tasks.${kind}.title`)}
      />
      <Text>{t(`coordinator.tasks.${kind}.text`, facts)}</Text>
      {kind === 'follow_up' && (
        <Button
          compact
          kind="secondary"
          label={t('coordinator.tasks.book')}
          onPress={() => navigation.navigate('BookFollowUp', { taskId: id })}
        />
      )}
      <View style={styles.actions}>
        <Button
          compact
          kind="text"
          label={t('coordinator.tasks.seeVisit')}
          onPress={() => navigation.navigate('VisitAdmin', { visitId: visit.id })}
        />
        <Button compact kind="text" label={t('coordinator.tasks.close')} onPress={onClose} />
      </View>
    </Card>
  );
}

function CloseTaskDialog({ task: { id, kind, visit }, onDismiss }: { task: Task; onDismiss: () => void }) {
  const { t } = useTranslation();
  const close = useCloseTask();

  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t('coordinator.tasks.closeTitle')}
      text={t(`coordinator.tasks.${kind}.closeText`, { name: visit.patient.name })}
      confirmLabel={t(`coordinator.tasks.${kind}.close`)}
      busy={close.isPending}
      error={close.error}
      onConfirm={() => close.mutate({ params: { id } }, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
