import type { Thread } from '@hemstund/contract';
import { MINUTE_MS } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { usePendingIn, useThreadList } from '../../hooks/useThreads';
import { useUser } from '../../hooks/useUser';
import { formatDayAndTime } from '../../utils/format';
import { Badge, Card, CardRow, EmptyState, IconTile, Initials } from '../common';
import { PagedList } from '../common/PagedList';
import { ClinicHoursNotice } from './ClinicHoursNotice';

interface Props {
  onOpen: (threadId: string) => void;
}

/** A patient's threads, or the coordinators' inbox. It scrolls by itself. */
export function ThreadList({ onOpen }: Props) {
  const { t } = useTranslation();
  const side = useUser().role === 'patient' ? 'patient' : 'staff';
  const now = useNow(MINUTE_MS);
  const { query, unlisted } = useThreadList();
  const card = (thread: ListedThread) => <ThreadCard thread={thread} now={now} onOpen={onOpen} />;
  const empty = (
    <EmptyState
      icon="message-circle"
      title={t(`messages.empty.${side}.title`)}
      text={t(`messages.empty.${side}.text`)}
    />
  );
  const header = (
    <>
      {side === 'patient' && <ClinicHoursNotice />}
      {unlisted.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} now={now} onOpen={onOpen} />
      ))}
    </>
  );

  return (
    <PagedList
      query={query}
      renderItem={card}
      header={side === 'patient' || unlisted.length > 0 ? header : undefined}
      empty={unlisted.length > 0 ? <></> : empty}
    />
  );
}

type ListedThread = Pick<Thread, 'id' | 'subject' | 'lastMessageAt'> & Partial<Thread>;

function ThreadCard({ thread, now, onOpen }: Props & { thread: ListedThread; now: Date }) {
  const { t } = useTranslation();
  const from = useUser().role === 'patient' ? undefined : thread.patient?.name;
  const subject = thread.subject || t('messages.conversation');
  const when = formatDayAndTime(thread.lastMessageAt, now);
  return (
    <Card onPress={() => onOpen(thread.id)}>
      <CardRow
        leading={from ? <Initials name={from} /> : <IconTile icon="message-circle" />}
        title={from ?? subject}
        subtitle={from ? `${subject}\n${when}` : when}
        trailing={<ThreadBadge {...thread} />}
        chevron
      />
    </Card>
  );
}

function ThreadBadge({ id, unread }: ListedThread) {
  const { t } = useTranslation();
  const pending = usePendingIn(id);
  if (pending.some((message) => message.refusal)) return <Badge tone="error" label={t('messages.notSent')} />;
  if (unread) return <Badge tone="forward" label={t('messages.unread', { count: unread })} />;
  return pending.length > 0 && <Badge tone="warning" label={t('messages.pending')} />;
}
