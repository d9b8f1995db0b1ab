import type { ServerEvent } from '@hemstund/contract';
import type { UserRow } from '../db/schema/people';
import type { Envelope, Topic } from './publish';

/** One signed-in socket. */
export interface Connection {
  id: string;
  sessionId: string;
  user: UserRow;
  send(event: ServerEvent): void;
}

function topicsOf({ id, sessionId, user }: Connection): Topic[] {
  return [`connection:${id}`, `session:${sessionId}`, `user:${user.id}`, `role:${user.role}`];
}

/** This server's sockets, by topic. */
export class Hub {
  private readonly listeners = new Map<Topic, Set<Connection>>();

  add(connection: Connection): void {
    for (const topic of topicsOf(connection)) {
      this.listeners.set(topic, (this.listeners.get(topic) ?? new Set<Connection>()).add(connection));
    }
  }

  remove(connection: Connection): void {
    for (const topic of topicsOf(connection)) {
      const others = this.listeners.get(topic);
      others?.delete(connection);
      if (others?.size === 0) this.listeners.delete(topic);
    }
  }

  deliver({ topics, event }: Envelope): void {
    const audience = new Set(topics.flatMap((topic) => [...(this.listeners.get(topic) ?? [])]));
    for (const connection of audience) connection.send(event);
  }
}
