import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@hemstund/contract';
import type { Clinic } from './clinic';

/** A paid visit that starts in five minutes, whose patient has said "I'm ready". */
export async function readyVisit(clinic: Clinic) {
  const patient = await clinic.patient();
  const specialist = await clinic.specialist();
  const { id } = await clinic.book(patient, specialist, clinic.clock.in(5 * MINUTE_MS));
  const byId = { params: { id } };
  await patient.call('POST /visits/:id/ready', byId);

  return {
    id,
    byId,
    patient,
    specialist,
    call: () => specialist.call('POST /visits/:id/call', byId),
    read: () => patient.call('GET /visits/:id', byId),
    presence: () => specialist.call('GET /visits/:id/presence', byId),
  };
}

/** One of a person's devices, as the room sees it. Pass a `seatKey` to be the same device on a new socket. */
export async function roomDevice(person, visitId: string, seatKey = randomUUID()) {
  const socket = await person.socket();
  const say = (type, more = {}) => socket.send({ type, visitId, seatKey, ...more });

  return {
    ...socket,
    seatKey,
    say,
    /** Answers with the room's state. */
    enter({ resume = false } = {}) {
      say('room.enter', { resume });
      return socket.next('room.state');
    },
  };
}

/** A ready visit that has been called and answered, with a device in each seat and no event unread. */
export async function answeredCall(clinic: Clinic, patientsServer = clinic.server) {
  const visit = await readyVisit(clinic);
  await visit.call();
  const laptop = await roomDevice(visit.specialist, visit.id);
  await laptop.enter();
  const phone = await roomDevice(visit.patient.via(patientsServer), visit.id);
  await phone.enter();
  await laptop.next('room.state');
  for (const { unread } of [phone, laptop]) unread.length = 0;
  return { ...visit, phone, laptop };
}
