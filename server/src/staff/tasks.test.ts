import { DAY_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { listTasks } from '../../../test/support/visits';
import { openTask } from './tasks';

test('open tasks are announced, and listed once each, oldest first', async ({ clinic }) => {
  const coordinator = await clinic.coordinator();
  const visit = await clinic.book(await clinic.patient(), await clinic.specialist());
  const socket = await coordinator.socket();

  await openTask(clinic.db, 'follow_up', visit.id, clinic.clock.in(MINUTE_MS));
  await openTask(clinic.db, 'refund_failed', visit.id, clinic.clock.now());
  await openTask(clinic.db, 'refund_failed', visit.id, clinic.clock.in(DAY_MS));

  await socket.next('tasks.changed');
  expect(await listTasks(coordinator)).toMatchObject([
    { kind: 'refund_failed', visit },
    { kind: 'follow_up', visit },
  ]);
});

test('a closed task leaves the list, and closing it again is harmless', async ({ clinic }) => {
  const [patient, coordinator] = [await clinic.patient(), await clinic.coordinator()];
  const visit = await clinic.book(patient, await clinic.specialist());
  await openTask(clinic.db, 'follow_up', visit.id, clinic.clock.now());
  const [task] = await listTasks(coordinator);
  const read = () => coordinator.call('GET /tasks/:id', { params: task });

  expect(await coordinator.refusal('POST /tasks/:id/done', { params: visit })).toBe('not_found');
  expect(await read()).toMatchObject({ done: false, patient: { id: patient.id, hasProfile: true } });

  await coordinator.call('POST /tasks/:id/done', { params: task });
  await coordinator.call('POST /tasks/:id/done', { params: task });
  expect(await read()).toMatchObject({ done: true });
  expect(await listTasks(coordinator)).toEqual([]);
});
