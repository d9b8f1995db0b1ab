import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, transaction, type Queries, type Transaction } from '../db/database';
import { paging, toPage } from '../db/paging';
import { messages, threads, type ThreadRow } from '../db/schema/messages';
import { users, type UserRow } from '../db/schema/people';
import { assertAccess, authorizeRead } from '../healthData';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';

/** A thread has two sides: its patient, and the coordinators, who share one inbox. */
export function sideOf({ role, id }: UserRow) {
  return role === 'patient'
    ? ({ unread: 'unreadPatient', othersUnread: 'unreadStaff', topic: `user:${id}` } as const)
    : ({ unread: 'unreadStaff', othersUnread: 'unreadPatient', topic: 'role:coordinator' } as const);
}

const inInboxOf = (user: UserRow) => (user.role === 'patient' ? eq(threads.patientId, user.id) : undefined);

function selectThreads(db: Queries, reader: UserRow) {
  return db
    .select({
      id: threads.id,
      patientId: threads.patientId,
      patient: { id: users.id, name: users.name },
      subject: threads.subject,
      lastMessageAt: threads.lastMessageAt,
      unread: threads[sideOf(reader).unread],
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.patientId));
}

export async function listThreads(context: Context, reader: UserRow, cursor: string | undefined) {
  const { where, orderBy, limit } = paging(
    { time: threads.lastMessageAt, id: threads.id, direction: 'latest_first' },
    cursor,
  );
  const rows = await selectThreads(context.db, reader)
    .where(and(inInboxOf(reader), where))
    .orderBy(...orderBy)
    .limit(limit);
  const page = toPage(rows, (thread) => thread.lastMessageAt);
  await authorizeRead(context, reader, 'thread', page.items);
  return page;
}

export async function readThread(context: Context, reader: UserRow, id: string) {
  const [thread] = await selectThreads(context.db, reader).where(eq(threads.id, id));
  assertAccess(reader, thread);
  await authorizeRead(context, reader, 'thread', [thread]);
  return thread;
}

export async function countUnread({ db }: Context, reader: UserRow) {
  const unread = threads[sideOf(reader).unread];
  return db
    .select({ unread: sql`coalesce(sum(${unread}), 0)`.mapWith(Number) })
    .from(threads)
    .where(and(inInboxOf(reader), sql`${unread} > 0`))
    .then(onlyRow);
}

export async function lockThread(tx: Transaction, user: UserRow, id: string): Promise<ThreadRow> {
  const [thread] = await tx.select().from(threads).where(eq(threads.id, id)).for('update');
  assertAccess(user, thread);
  return thread;
}

/** What arrived after the last message that the reader saw stays unread. */
export async function markRead({ db }: Context, reader: UserRow, threadId: string, lastSeenId: string) {
  const side = sideOf(reader);
  const inThread = eq(messages.threadId, threadId);
  await transaction(db, async (tx) => {
    const thread = await lockThread(tx, reader, threadId);
    const [seen] = await tx
      .select()
      .from(messages)
      .where(and(inThread, eq(messages.id, lastSeenId)));
    if (!seen) throw new Refusal('not_found');

    const fromPatient = eq(messages.senderId, thread.patientId);
    const fromOtherSide = reader.role === 'patient' ? not(fromPatient) : fromPatient;
    const unread = await tx.$count(messages, and(inThread, fromOtherSide, gt(messages.sentAt, seen.sentAt)));
    if (unread >= thread[side.unread]) return;

    await tx
      .update(threads)
      .set({ [side.unread]: unread })
      .where(eq(threads.id, threadId));
    await publish(tx, [side.topic], { type: 'thread.changed', threadId });
  });
}
