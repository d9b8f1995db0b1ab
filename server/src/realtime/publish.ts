import type { Role, ServerEvent } from '@hemstund/contract';
import { sql } from 'drizzle-orm';
import { oncePer, type Queries } from '../db/database';

export const CHANNEL = 'hemstund_events';

/** NOTIFY takes under 8,000 bytes, and an SDP offer can be larger. */
const PIECES = /.{1,7900}/g;

/** Every socket hears its own person, role, session and connection. */
export type Topic = `user:${string}` | `role:${Role}` | `session:${string}` | `connection:${string}`;

export interface Envelope {
  topics: Topic[];
  event: ServerEvent;
}

const notify = oncePer((db: Queries) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, piece)` })
    .from(sql`unnest(${sql.placeholder('pieces')}::text[]) as piece`)
    .prepare('notify'),
);

/** Sends an event to sockets on every server. In a transaction, it goes out only on commit. */
export async function publish(db: Queries, topics: Topic[], event: ServerEvent): Promise<void> {
  if (topics.length === 0) return;
  const text = Buffer.from(JSON.stringify({ topics, event } satisfies Envelope)).toString('base64');
  const pieces = (text.match(PIECES) ?? []).map((piece, index, all) => `${all.length - 1 - index}:${piece}`);
  await notify(db).execute({ pieces });
}

/** Joins the pieces again. Each says how many follow, and PostgreSQL delivers one commit's together and in order. */
export function createAssembler(onEnvelope: (envelope: Envelope) => void): (payload: string) => void {
  let text = '';
  return (payload) => {
    const [following, piece] = payload.split(':');
    text += piece;
    if (following !== '0') return;
    const json = Buffer.from(text, 'base64').toString();
    text = '';
    onEnvelope(JSON.parse(json) as Envelope);
  };
}
