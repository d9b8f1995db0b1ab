import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const SUBJECT = 'Rash on my arm';

export const draft = (given = {}) => ({ id: randomUUID(), body: 'It itches at night.', ...given });

/** The request that starts a thread. */
export const threadRequest = (message = {}, thread = {}) => ({
  body: { id: randomUUID(), subject: SUBJECT, ...thread, message: draft(message) },
});

export const startThread = (patient, message?, thread?) =>
  patient.call('POST /threads', threadRequest(message, thread));

export const write = (sender, threadId, body) =>
  sender.call('POST /threads/:id/messages', { params: { id: threadId }, body: draft({ body }) });

export const picture = (width = 60, height = 40, background = 'salmon') =>
  sharp({ create: { width, height, channels: 4, background } });
