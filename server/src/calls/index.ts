import type { Area } from '../area';
import { Refusal } from '../http/refusal';
import { actOnVisit } from '../visits/actOnVisit';
import { enterRoom } from './entering';
import { leaveRoom, markAbsent } from './leaving';
import { readPresence, renewPresence } from './presence';
import { endUnansweredCalls, ringPatient } from './ringing';
import { passSignal } from './signals';

export const callsArea: Area = {
  routes(on, context) {
    on('POST /visits/:id/call', ({ user, params }) =>
      actOnVisit(context, user, params.id, async (tx, visit) => {
        if (visit.status !== 'in_call') await ringPatient(context, tx, visit);
      }),
    );
    on('GET /visits/:id/presence', ({ user, params }) => readPresence(context, user, params.id));
  },

  async onMessage(context, connection, message) {
    if (!('seatKey' in message)) return;
    if (connection.user.role === 'coordinator') throw new Refusal('forbidden');
    if (message.type === 'room.enter') await enterRoom(context, connection, message);
    if (message.type === 'room.signal') await passSignal(context, connection, message);
    if (message.type === 'room.leave') await leaveRoom(context, connection, message);
  },

  onDisconnect: markAbsent,

  async sweep(context) {
    await renewPresence(context);
    await endUnansweredCalls(context);
  },
};
