import { z } from 'zod';
import { MESSAGE_MAX_CHARACTERS, MESSAGE_MAX_PHOTOS, SUBJECT_MAX_CHARACTERS } from '../limits';
import { byId, id, instant, pageOf, pageQuery, person } from './common';
import type { RouteTable } from './route';
import { requiredText } from './typed';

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

/** The app chooses the id, so a message that is sent twice arrives once. */
const newMessage = z.object({
  id,
  body: requiredText(MESSAGE_MAX_CHARACTERS),
  /** Each photo's bytes, in base64. */
  photos: z.array(z.string()).max(MESSAGE_MAX_PHOTOS).default([]),
});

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
    summary: 'Start a thread with its first message',
    access: ['patient'],
    body: z.object({ id, subject: requiredText(SUBJECT_MAX_CHARACTERS), message: newMessage }),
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
  'POST /threads/:id/read': { summary: 'Mark a thread read', access: CORRESPONDENTS, params: byId },
  'GET /photos/:id': { summary: "A message's photo, as JPEG", access: CORRESPONDENTS, params: byId },
} as const satisfies RouteTable;
