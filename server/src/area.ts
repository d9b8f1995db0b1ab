import type { ClientMessage } from '@hemstund/contract';
import type { JobName } from './background/jobs';
import type { Context } from './context';
import type { OnRoute } from './http/router';
import type { Connection } from './realtime/hub';

/** What one part of the clinic adds to the server. */
export interface Area {
  routes?(on: OnRoute, context: Context): void;
  /** Hears each signed-in socket's messages, one at a time and in order. A Refusal is sent back. */
  onMessage?(context: Context, connection: Connection, message: ClientMessage): Promise<void>;
  onDisconnect?(context: Context, connection: Connection): Promise<void>;
  jobs?: Partial<Record<JobName, (context: Context, id: string) => Promise<void>>>;
  /** Finds what has fallen due by the clock. Every server runs it every second, so it must be safe to race. */
  sweep?(context: Context): Promise<void>;
}
