import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { paging, toPage } from '../db/paging';
import { messages, photos } from '../db/schema/messages';
import { users, type UserRow } from '../db/schema/people';
import { readThread } from './threads';

export function selectMessages(db: Queries) {
  return db
    .select({
      id: messages.id,
      threadId: messages.threadId,
      sender: { id: users.id, name: users.name },
      body: messages.body,
      attachmentUrls: sql<string[]>`array(
        select '/photos/' || ${photos.id} from ${photos}
        where ${photos.messageId} = ${messages.id} order by ${photos.position}
      )`,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId));
}

export async function listMessages(
  context: Context,
  reader: UserRow,
  threadId: string,
  cursor: string | undefined,
) {
  const { where, orderBy, limit } = paging(
    { time: messages.sentAt, id: messages.id, direction: 'latest_first' },
    cursor,
  );
  await readThread(context, reader, threadId);
  const rows = await selectMessages(context.db)
    .where(and(eq(messages.threadId, threadId), where))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (message) => message.sentAt);
}
