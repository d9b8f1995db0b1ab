import { z } from 'zod';
import { MESSAGE_MAX_CHARACTERS, MESSAGE_MAX_PHOTOS, SUBJECT_MAX_CHARACTERS } from '../limits';
import { byId, id, instant, pageOf, pageQuery, person } from './common';
import { problem, requiredText, typedText } from './fields';
import type { RouteTable } from './routeSpec';

const CORRESPONDENTS = ['patient', 'coordinator'] as const;

const thread = z.object({
  id,
  patient: person,
  subject: z.string(),
  lastMessageAt: instant,
  unread: z.int(),
});
export type Thread = z.input<typeof thread>;

const message = z.object({
  id,
  threadId: id,
  sender: person,
  body: z.string(),
  attachmentUrls: z.array(z.string()),
  sentAt: instant,
});
export type Message = z.input<typeof message>;

/** What a person writes. A photo needs no words beside it. */
export const messageDraft = z
  .object({
    body: typedText(MESSAGE_MAX_CHARACTERS),
    /** Each photo's bytes, in base64. */
    photos: z.array(z.string()).max(MESSAGE_MAX_PHOTOS).default([]),
  })
  .refine(({ body, photos }) => body !== '' || photos.length > 0, { ...problem('required'), path: ['body'] });
export type MessageDraft = z.output<typeof messageDraft>;

const subject = requiredText(SUBJECT_MAX_CHARACTERS);
export const threadDraft = messageDraft.safeExtend({ subject });

/** The app chooses the id, so a message that is sent twice arrives once. */
const newMessage = messageDraft.safeExtend({ id });

export const messageRoutes = {
  'GET /threads': {
    summary: "A patient's threads, or the coordinators' inbox, latest first",
    access: CORRESPONDENTS,
    query: pageQuery,
    reply: pageOf(thread),
  },
  'GET /threads/unread': {
    summary: 'How many messages are unread',
    access: CORRESPONDENTS,
    reply: z.object({ unread: z.int() }),
  },
  'POST /threads': {
    summary: 'Send a message, starting its thread unless that is already done',
    access: ['patient'],
    body: z.object({ id, subject, message: newMessage }),
    reply: message,
  },
  'GET /threads/:id': { summary: 'One thread', access: CORRESPONDENTS, params: byId, reply: thread },
  'GET /threads/:id/messages': {
    summary: "A thread's messages, latest first",
    access: CORRESPONDENTS,
    params: byId,
    query: pageQuery,
    reply: pageOf(message),
  },
  'POST /threads/:id/messages': {
    summary: 'Send a message',
    access: CORRESPONDENTS,
    params: byId,
    body: newMessage,
    reply: message,
  },
  'POST /threads/:id/read': {
    summary: 'Mark a thread read, as far as the message that was last seen',
    access: CORRESPONDENTS,
    params: byId,
    body: z.object({ lastSeenId: id }),
  },
  'GET /photos/:id': { summary: "A message's photo, as JPEG", access: CORRESPONDENTS, params: byId },
} as const satisfies RouteTable;
