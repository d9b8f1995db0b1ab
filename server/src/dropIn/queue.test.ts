import { HOUR_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import {
  dropInRequest,
  endDuty,
  placeOf,
  specialistOnDuty,
  visitOf,
  waitingPatient,
} from '../../../test/support/dropIn';
import { cancel, keptOre, PRICE_ORE } from '../../../test/support/visits';
import { queueEntries } from '../db/schema/dropIn';
import { visits } from '../db/schema/visits';

test('opening, position and estimate count for each specialty', async ({ clinic }) => {
  const [newcomer, coordinator] = [await clinic.patient(), await clinic.coordinator()];
  expect(await newcomer.call('GET /drop-in')).toEqual([]);

  const dermatologist = await specialistOnDuty(clinic);
  await specialistOnDuty(clinic, { specialty: 'urology' });
  await specialistOnDuty(clinic, { specialty: 'urology' });
  const [first, second] = [await waitingPatient(clinic), await waitingPatient(clinic)];
  const elsewhere = await waitingPatient(clinic, { specialty: 'urology' });

  expect(await placeOf(second)).toEqual({ position: 2, waitMinutes: 30 });
  expect(await placeOf(elsewhere)).toEqual({ position: 1, waitMinutes: 8 });
  expect(await newcomer.call('GET /drop-in')).toEqual([
    { specialty: 'dermatology', waitMinutes: 45 },
    { specialty: 'urology', waitMinutes: 15 },
  ]);
  const seenBy = async (reader) => (await reader.call('GET /drop-in/queue')).map(({ patient }) => patient.id);
  expect(await seenBy(dermatologist)).toEqual([first.id, second.id]);
  expect(await seenBy(coordinator)).toEqual([first.id, second.id, elsewhere.id]);
});

test('a closed specialty takes nobody', async ({ clinic }) => {
  await clinic.specialist();
  await specialistOnDuty(clinic, { specialty: 'urology' });
  const patient = await clinic.patient();

  expect(await patient.refusal('POST /drop-in/visits', dropInRequest())).toBe('drop_in_closed');
  expect(await clinic.db.$count(visits)).toBe(0);
});

test('a patient joins the queue only once the visit is paid or billed', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  const { code } = await clinic.agreement();
  const [payer, insured] = [await clinic.patient(), await clinic.patient()];

  payer.visit = await payer.call('POST /drop-in/visits', dropInRequest());
  insured.visit = await insured.call('POST /drop-in/visits', dropInRequest({ agreementCode: code }));
  expect(await placeOf(payer)).toBeNull();
  expect(await placeOf(insured)).toMatchObject({ position: 1 });

  await clinic.pay(payer, payer.visit);
  expect(await placeOf(payer)).toMatchObject({ position: 2 });
});

test('a patient waits in one queue at a time', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  await specialistOnDuty(clinic, { specialty: 'urology' });
  const patient = await waitingPatient(clinic);

  const again = dropInRequest({ specialty: 'urology' });
  expect(await patient.refusal('POST /drop-in/visits', again)).toBe('already_queued');
  expect([await clinic.db.$count(visits), await clinic.db.$count(queueEntries)]).toEqual([1, 1]);
});

test('positions have no gap or double when many join and leave at once on two servers', async ({
  clinic,
}) => {
  const specialist = await specialistOnDuty(clinic);
  const { code } = await clinic.agreement();
  const servers = [clinic.server, await clinic.addServer()];

  await Promise.all(
    Array.from({ length: 12 }, async (_, index) => {
      const patient = (await clinic.patient()).via(servers[index % 2]);
      const visit = await patient.call('POST /drop-in/visits', dropInRequest({ agreementCode: code }));
      if (index % 3 === 0) await cancel(patient, visit);
    }),
  );

  const queue = await specialist.call('GET /drop-in/queue');
  expect(queue.map(({ position }) => position)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('leaving, or being removed, refunds the payment and moves the others up', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  const coordinator = await clinic.coordinator();
  const [leaver, removed, last] = [
    await waitingPatient(clinic),
    await waitingPatient(clinic),
    await waitingPatient(clinic),
  ];
  const socket = await last.socket();

  await cancel(coordinator, removed.visit, { forClinic: true });
  expect(await socket.next('queue.position')).toMatchObject({ position: 2, waitMinutes: 30 });
  await cancel(leaver, leaver.visit);
  expect(await socket.next('queue.position')).toMatchObject({ visitId: last.visit.id, position: 1 });

  await clinic.settle();
  expect(await visitOf(leaver)).toMatchObject({ status: 'cancelled', refund: 'done' });
  expect(await visitOf(removed)).toMatchObject({ cancelCause: 'clinic', refund: 'done' });
  expect(keptOre(clinic)).toEqual([0, 0, PRICE_ORE]);
});

test('a patient who loses the connection keeps their place', async ({ clinic }) => {
  await specialistOnDuty(clinic);
  const patient = await waitingPatient(clinic);

  await (await patient.socket()).close();
  await clinic.pass(HOUR_MS);

  expect(await placeOf(patient)).toMatchObject({ position: 1 });
});

test('staff hear of every move, but other patients only of opening and closing', async ({ clinic }) => {
  const [bystander, coordinator] = [await clinic.patient(), await clinic.coordinator()];
  const sockets = [await bystander.socket(), await coordinator.socket()];

  const [opener, colleague] = [await specialistOnDuty(clinic), await specialistOnDuty(clinic)];
  await waitingPatient(clinic);
  await opener.call('POST /drop-in/take-next');
  await endDuty(opener);
  await endDuty(colleague);

  // Events keep their order, so all have arrived once the sockets have closed.
  await Promise.all([bystander, coordinator].map((person) => person.call('POST /auth/sign-out')));
  await Promise.all(sockets.map((socket) => socket.closed));
  const heard = sockets.map(({ unread }) => unread.filter(({ type }) => type === 'dropIn.changed').length);
  expect(heard).toEqual([2, 6]);
});
