import { createHmac } from 'node:crypto';
import { DAY_MS } from '@hemstund/contract';
import { expect, onTestFinished } from 'vitest';
import { startClinic } from '../../../test/support/clinic';
import { test } from '../../../test/support/clinicTest';
import { answeredCall, readyVisit, roomDevice } from '../../../test/support/meeting';
import { sweep } from '../background/worker';
import { roomSeats } from '../db/schema/calls';

const ASK = { signal: { kind: 'ask' } };

test('only the visit’s two people can enter, signal or hang up', async ({ clinic }) => {
  const { id, phone, laptop } = await answeredCall(clinic);
  const seats = await clinic.db.select().from(roomSeats);

  for (const [outsider, code] of [
    [await clinic.patient(), 'not_found'],
    [await clinic.specialist(), 'not_found'],
    [await clinic.coordinator(), 'forbidden'],
  ]) {
    const device = await roomDevice(outsider, id, phone.seatKey);
    for (const message of ['room.enter', 'room.signal', 'room.leave']) {
      device.say(message, { resume: false, ...ASK });
      expect(await device.next('refused')).toMatchObject({ message, code });
    }
    expect(device.unread).toEqual([]);
  }
  expect(await clinic.db.select().from(roomSeats)).toEqual(seats);
  expect(laptop.unread.filter(({ type }) => type !== 'visit.changed')).toEqual([]);
});

test('a patient must say "I’m ready" before entering', async ({ clinic }) => {
  const patient = await clinic.patient();
  const { id } = await clinic.book(patient, await clinic.specialist());
  const phone = await roomDevice(patient, id);
  phone.say('room.enter', { resume: false });

  expect(await phone.next('refused')).toMatchObject({ code: 'visit_changed' });
  expect(await clinic.db.$count(roomSeats)).toBe(0);
});

test('signals cross servers whole and in order, and reach only the seated device', async ({ clinic }) => {
  const { id, patient, phone, laptop } = await answeredCall(clinic, await clinic.addServer());
  const tablet = await roomDevice(patient, id);
  const signals = [
    { kind: 'offer', linkId: 'first', sdp: 'a=rtcp-fb:96 nack\r\n'.repeat(1500) },
    { kind: 'candidate', linkId: 'first', candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host' },
  ];

  for (const signal of signals) laptop.say('room.signal', { signal });
  for (const signal of signals) expect((await phone.next('room.signal')).signal).toEqual(signal);
  phone.say('room.signal', ASK);
  expect(await laptop.next('room.signal')).toMatchObject({ seatKey: laptop.seatKey, ...ASK });
  expect(tablet.unread.map(({ type }) => type)).not.toContain('room.signal');
});

test('the newest device takes over, and the old one can neither come back nor hang up', async ({
  clinic,
}) => {
  const { id, patient, phone, laptop } = await answeredCall(clinic, await clinic.addServer());
  const tablet = await roomDevice(patient, id);

  expect(await tablet.enter()).toMatchObject({ side: 'patient', calling: true, otherPresent: true });
  expect(await phone.next('room.taken')).toMatchObject({ seatKey: phone.seatKey });

  phone.say('room.enter', { resume: true });
  await phone.next('room.taken');
  phone.say('room.leave');
  phone.say('room.signal', ASK);
  expect(await phone.next('refused')).toMatchObject({ message: 'room.signal' });
  laptop.say('room.signal', ASK);
  expect(await tablet.next('room.signal')).toMatchObject(ASK);
});

test('a lost socket ends nothing, and the device resumes on any server', async ({ clinic }) => {
  const { id, patient, phone, laptop, presence, read } = await answeredCall(clinic);
  await phone.close();
  expect(await laptop.next('room.state')).toMatchObject({ calling: true, otherPresent: false });
  expect(await presence()).toMatchObject({ patientPresent: false });
  await clinic.pass(120_000);

  const again = await roomDevice(patient.via(await clinic.addServer()), id, phone.seatKey);
  expect(await again.enter({ resume: true })).toMatchObject({ calling: true, otherPresent: true });
  expect(await read()).toMatchObject({ status: 'in_call' });
  expect(laptop.unread.map(({ type }) => type)).not.toContain('call.ended');
});

test('an old socket that closes late does not unseat the new one', async ({ clinic }) => {
  const other = await clinic.addServer();
  const { id, patient, phone, presence } = await answeredCall(clinic, other);
  await (await roomDevice(patient, id, phone.seatKey)).enter({ resume: true });
  await other.stop();
  expect(await presence()).toMatchObject({ patientPresent: true });
});

test('the patient is present only while a living server vouches for the socket', async ({ clinic }) => {
  const { id, patient, presence } = await readyVisit(clinic);
  const other = await clinic.addServer();
  expect(await presence()).toEqual({ patientPresent: false, specialistBusy: false });
  await (await roomDevice(patient.via(other), id)).enter();

  clinic.clock.advance(14_000);
  await sweep(other.context);
  await clinic.pass(14_000);
  expect(await presence()).toMatchObject({ patientPresent: true });

  // The patient's server has stopped sweeping, as one that died would.
  await clinic.pass(1000);
  expect(await presence()).toMatchObject({ patientPresent: false });
  await clinic.pass(DAY_MS + 1);
  expect(await clinic.db.$count(roomSeats)).toBe(0);
});

test('relay credentials last two hours, and are given only once both are seated', async () => {
  const relay = {
    stunUrls: ['stun:127.0.0.1:3478'],
    turnUrls: ['turn:127.0.0.1:3478'],
    turnSecret: 'example',
  };
  const clinic = await startClinic({ settings: { relay } });
  onTestFinished(clinic.close);
  const { id, patient, specialist } = await readyVisit(clinic);

  expect((await (await roomDevice(patient, id)).enter()).iceServers).toEqual([]);
  const { iceServers } = await (await roomDevice(specialist, id)).enter();

  const [{ roomId }] = await clinic.db.select().from(roomSeats);
  const username = `${clinic.clock.now().getTime() / 1000 + 7200}:${roomId}`;
  const credential = createHmac('sha1', 'example').update(username).digest('base64');
  expect(iceServers).toEqual([{ urls: relay.stunUrls }, { urls: relay.turnUrls, username, credential }]);
});
