import { randomUUID } from 'node:crypto';
import { clientMessage } from '@hemstund/contract/schemas';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSocket } from '../../test/support/client';
import { REASON, startClinic } from '../../test/support/clinic';
import { readyVisit } from '../../test/support/meeting';
import { draft, picture, startThread, SUBJECT } from '../../test/support/threads';

const PATIENTS = ['patient', 'otherPatient'];
const SPECIALISTS = ['specialist', 'otherSpecialist'];
const COORDINATOR = ['coordinator'];
const SIGNED_IN = [...PATIENTS, ...SPECIALISTS, ...COORDINATOR];
const ANYONE = ['nobody', ...SIGNED_IN];
const NOT_SPECIALISTS = [...PATIENTS, ...COORDINATOR];
const IN_THE_CALL = ['patient', 'specialist'];
const OF_THE_VISIT = [...IN_THE_CALL, ...COORDINATOR];
const OF_THE_THREAD = ['patient', ...COORDINATOR];

/** Who gets through, where `:id` is the patient's or the specialist's own. Written apart from the contract on purpose. */
const ROUTE_RULES = {
  'GET /clinic': ANYONE,
  'GET /health': ANYONE,
  'GET /ready': ANYONE,
  'GET /openapi.json': ANYONE,
  'POST /auth/eid/start': ANYONE,
  'GET /auth/eid/qr': ANYONE,
  'GET /auth/eid/result': ANYONE,
  'POST /auth/eid/cancel': ANYONE,
  'POST /payments/callback': ANYONE,
  'POST /auth/activity': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PUT /me/profile': SIGNED_IN,
  'PUT /me/language': SIGNED_IN,

  'GET /specialties': NOT_SPECIALISTS,
  'GET /specialties/:specialty/specialists': NOT_SPECIALISTS,
  'GET /specialists/:id/slots': NOT_SPECIALISTS,
  'GET /slots/:id': NOT_SPECIALISTS,
  'POST /agreements/check': PATIENTS,
  'POST /visits': PATIENTS,
  'GET /visits': PATIENTS,
  'GET /visits/:id': OF_THE_VISIT,
  'GET /visits/:id/record': OF_THE_VISIT,
  'POST /visits/:id/checkout': ['patient'],
  'POST /visits/:id/payment-check': ['patient'],
  'POST /visits/:id/cancel': ['patient', 'coordinator'],
  'POST /visits/:id/ready': ['patient'],
  'POST /visits/:id/no-show': COORDINATOR,
  'POST /visits/:id/close': ['specialist'],
  'POST /visits/:id/call': ['specialist'],
  'GET /visits/:id/presence': IN_THE_CALL,
  'GET /visits/:id/queue-place': ['patient'],

  'GET /drop-in': PATIENTS,
  'POST /drop-in/visits': PATIENTS,
  'GET /drop-in/queue': [...SPECIALISTS, ...COORDINATOR],
  'GET /drop-in/duty': SPECIALISTS,
  'PUT /drop-in/duty': SPECIALISTS,
  'POST /drop-in/take-next': SPECIALISTS,

  'GET /threads': NOT_SPECIALISTS,
  'GET /threads/unread': NOT_SPECIALISTS,
  'POST /threads': ['patient'],
  'GET /threads/:id': OF_THE_THREAD,
  'GET /threads/:id/messages': OF_THE_THREAD,
  'POST /threads/:id/messages': OF_THE_THREAD,
  'POST /threads/:id/read': OF_THE_THREAD,
  'GET /photos/:id': OF_THE_THREAD,

  'GET /my-day': SPECIALISTS,
  'GET /availability': SPECIALISTS,
  'POST /availability': SPECIALISTS,
  'DELETE /availability/:id': ['specialist'],
  'GET /schedule': COORDINATOR,
  'POST /patients/search': COORDINATOR,
  'POST /patients/:id/visits': COORDINATOR,
  'GET /tasks': COORDINATOR,
  'GET /tasks/:id': COORDINATOR,
  'POST /tasks/:id/done': COORDINATOR,

  // Last, since it ends everyone's session.
  'POST /auth/sign-out': SIGNED_IN,
};

const SOCKET_RULES = {
  hello: SIGNED_IN,
  ping: SIGNED_IN,
  'room.enter': IN_THE_CALL,
  'room.signal': IN_THE_CALL,
  'room.leave': IN_THE_CALL,
};

const DENIALS = /"code":"(not_signed_in|session_expired|forbidden|not_found)"/;

let clinic, people, visit, message, ids;

beforeAll(async () => {
  clinic = await startClinic();
  visit = await readyVisit(clinic);
  const { patient, specialist } = visit;
  people = {
    nobody: clinic.nobody,
    patient,
    otherPatient: await clinic.patient(),
    specialist,
    otherSpecialist: await clinic.specialist(),
    coordinator: await clinic.coordinator(),
  };
  message = await startThread(patient, { photos: [(await picture().png().toBuffer()).toString('base64')] });
  const [slot] = await specialist.call('GET /availability', { query: { day: '2027-02-01' } });
  ids = {
    visits: visit.id,
    threads: message.threadId,
    photos: message.attachmentUrls[0].split('/').at(-1),
    availability: slot.id,
  };
});
afterAll(() => clinic.close());

/** Valid wherever ownership is checked. Elsewhere a refusal of the input already shows that the role got through. */
function inputFor(route) {
  const fresh = draft();
  const body = {
    ...fresh,
    returnUrl: clinic.url,
    note: 'Fine.',
    followUpRequested: false,
    lastSeenId: message.id,
  };
  return {
    params: { id: ids[route.split('/')[1]], specialty: 'dermatology' },
    query: { day: '2027-02-01', when: 'upcoming' },
    ...(route.startsWith('P') && { body }),
    ...(route === 'POST /threads' && { body: { id: ids.threads, subject: SUBJECT, message: fresh } }),
  };
}

test('every route that the server has, and every socket message, has a rule', async () => {
  const { paths } = await clinic.nobody.call('GET /openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(served.sort()).toEqual(Object.keys(ROUTE_RULES).sort());
  expect(clientMessage.options.map(({ shape }) => shape.type.value)).toEqual(Object.keys(SOCKET_RULES));
});

test.for(Object.entries(SOCKET_RULES))('socket message %s', async ([type, allowed]) => {
  const admitted = [];
  for (const [who, person] of Object.entries(people)) {
    const socket = await (who === 'nobody' || type === 'hello' ? openSocket(clinic.url) : person.socket());
    const seat = { visitId: visit.id, seatKey: randomUUID(), resume: false };
    if (type === 'room.signal') socket.send({ type: 'room.enter', ...seat });
    socket.send({ type, token: person.token ?? '', ...seat, signal: { kind: 'ask' } });
    // Messages are handled in order, so any refusal comes before this is answered.
    socket.send({ type: 'ping' });
    await (who === 'nobody' ? socket.closed : socket.next('pong').then(socket.close));
    const isDenied = socket.unread.some((event) => event.type === 'session.ended' || event.message === type);
    if (!isDenied) admitted.push(who);
  }
  expect(admitted).toEqual(allowed);
});

test.for(Object.entries(ROUTE_RULES))('%s', async ([route, allowed]) => {
  const admitted = [];
  for (const [who, person] of Object.entries(people)) {
    const response = await person.send(route, inputFor(route));
    const text = await response.text();
    if (!DENIALS.test(text)) admitted.push(who);

    expect(response.status).toBeLessThan(500);
    if (!OF_THE_VISIT.includes(who)) expect(text).not.toMatch(new RegExp(`${REASON}|${visit.id}`));
    if (!OF_THE_THREAD.includes(who)) expect(text).not.toMatch(new RegExp(`${SUBJECT}|${message.body}`));
  }
  expect(admitted).toEqual(allowed);
});
