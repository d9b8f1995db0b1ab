import { z } from 'zod';
import { roomMessages } from './calls';

/** What the app sends over the socket. `hello` comes first, since a browser cannot put the token in a header. */
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(128) }),
  z.object({ type: z.literal('ping') }),
  ...roomMessages,
]);
export type ClientMessage = z.infer<typeof clientMessage>;
export type MessageOf<Type extends ClientMessage['type']> = Extract<ClientMessage, { type: Type }>;
