import { MESSAGE_MAX_PHOTOS, PHOTO_MAX_BYTES } from '@hemstund/contract';
import type { Area } from '../area';
import { listMessages } from './history';
import { readPhoto } from './photos';
import { sendMessage } from './send';
import { countUnread, listThreads, markRead, readThread } from './threads';

/** Base64 adds a third; the rest is room for the text. */
const ENCODING_OVERHEAD = 1.34;
const SENDS_PER_MINUTE = 120;

const SENDING = {
  bodyLimit: Math.ceil(MESSAGE_MAX_PHOTOS * PHOTO_MAX_BYTES * ENCODING_OVERHEAD),
  config: { rateLimit: { max: SENDS_PER_MINUTE } },
};

export const messagesArea: Area = {
  routes(on, context) {
    on('GET /threads', ({ user, query }) => listThreads(context, user, query.cursor));
    on('GET /threads/unread', ({ user }) => countUnread(context, user));
    on('GET /threads/:id', ({ user, params }) => readThread(context, user, params.id));
    on('GET /threads/:id/messages', ({ user, params, query }) =>
      listMessages(context, user, params.id, query.cursor),
    );
    on(
      'POST /threads',
      ({ user, body: { message, ...thread } }) => sendMessage(context, user, thread, message),
      SENDING,
    );
    on(
      'POST /threads/:id/messages',
      ({ user, params, body }) => sendMessage(context, user, params, body),
      SENDING,
    );
    on('POST /threads/:id/read', ({ user, params, body }) =>
      markRead(context, user, params.id, body.lastSeenId),
    );
    on('GET /photos/:id', async ({ user, params, reply }) => {
      const jpeg = await readPhoto(context, user, params.id);
      reply.type('image/jpeg');
      return jpeg;
    });
  },
};
