import type { QueueEntry } from '@hemstund/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../hooks/useDropIn';
import { formatTime, specialtyName } from '../../utils/format';
import { Badge, Card, CardRow, EmptyState, Initials, QueryView } from '../common';

/** Who waits for drop-in, in the order they will be taken. */
export function QueueList({ renderAction }: { renderAction?: (entry: QueueEntry) => ReactNode }) {
  const { t } = useTranslation();
  const empty = (
    <EmptyState icon="users" title={t('coordinator.queue.empty')} text={t('coordinator.queue.emptyText')} />
  );

  return (
    <QueryView query={useQueue()} empty={empty}>
      {(entries) =>
        entries.map((entry) => (
          <Card key={entry.visitId}>
            <CardRow
              leading={<Initials name={entry.patient.name} />}
              title={entry.patient.name}
              subtitle={t('coordinator.queue.waiting', {
                specialty: specialtyName(entry.specialty),
                time: formatTime(entry.joinedAt),
              })}
              trailing={<Badge label={t('coordinator.queue.place', { position: entry.position })} />}
            />
            {renderAction?.(entry)}
          </Card>
        ))
      }
    </QueryView>
  );
}
