import type { Parsed } from '@hemstund/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { transaction, type Transaction } from '../db/database';
import { messages, photos, threads, type ThreadRow } from '../db/schema/messages';
import type { UserRow } from '../db/schema/people';
import { Refusal } from '../http/refusal';
import { publish } from '../realtime/publish';
import { selectMessages } from './history';
import { cleanPhoto } from './photos';
import { lockThread, sideOf } from './threads';

/** Given a subject, it starts the thread if need be. Sent again, a message is answered as the first time. */
export async function sendMessage(
  { db, clock }: Context,
  sender: UserRow,
  { id: threadId, subject }: { id: string; subject?: string },
  { id, body, photos: uploads }: Parsed<'POST /threads/:id/messages', 'body'>,
) {
  const jpegs = await Promise.all(uploads.map(cleanPhoto));
  const now = clock.now();

  return transaction(db, async (tx) => {
    if (subject !== undefined) {
      const started = { id: threadId, subject, patientId: sender.id, lastMessageAt: now };
      await tx.insert(threads).values(started).onConflictDoNothing();
    }
    await append(tx, await lockThread(tx, sender, threadId), sender, { id, body, jpegs, now });

    const [sent] = await selectMessages(tx).where(
      and(eq(messages.id, id), eq(messages.threadId, threadId), eq(messages.senderId, sender.id)),
    );
    if (sent?.body !== body) throw new Refusal('invalid_input', { id: 'Another message has this id.' });
    return sent;
  });
}

async function append(
  tx: Transaction,
  thread: ThreadRow,
  sender: UserRow,
  { id, body, jpegs, now }: { id: string; body: string; jpegs: Buffer[]; now: Date },
) {
  // Later than the one before, so that the order holds even where two servers' clocks differ.
  const sentAt = max([now, addMilliseconds(thread.lastMessageAt, 1)]);
  const { rowCount } = await tx
    .insert(messages)
    .values({ id, threadId: thread.id, senderId: sender.id, body, sentAt })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  for (const [position, jpeg] of jpegs.entries()) {
    await tx.insert(photos).values({ messageId: id, position, jpeg });
  }
  const { othersUnread } = sideOf(sender);
  await tx
    .update(threads)
    .set({ lastMessageAt: sentAt, [othersUnread]: thread[othersUnread] + 1 })
    .where(eq(threads.id, thread.id));
  await publish(tx, [`user:${thread.patientId}`, 'role:coordinator'], {
    type: 'thread.changed',
    threadId: thread.id,
  });
}
