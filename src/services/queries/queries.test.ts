import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { disk } from '../../../test/app/device';
import { onePage, preparePhone, sampleVisit, USERS } from '../../../test/app/render';
import { createQueryClient, markStale } from './client';
import { routeQuery } from './options';
import { findListedVisit, keepVisitCopy, restoreVisitCopy } from './visitCopy';

const visit = sampleVisit();
const COPY_KEY = `user/${USERS.patient.id}/visits/upcoming`;

async function restoredFor({ id }) {
  const client = createQueryClient();
  await restoreVisitCopy(client, id);
  return findListedVisit(client, visit.id)?.visit;
}

test('changes announced during a fetch lead to exactly one more', async () => {
  let unread = 0;
  await preparePhone({ replies: { 'GET /threads/unread': () => ({ unread: ++unread }) } });
  const client = createQueryClient();
  const observer = new QueryObserver(client, routeQuery('GET /threads/unread'));
  const stop = observer.subscribe(() => undefined);

  await Promise.all([1, 2, 3].map(() => markStale(client, ['GET /threads/unread'])));
  expect(observer.getCurrentResult().data).toEqual({ unread: 2 });
  stop();
});

test("the copy on disk holds a patient's visits, no health text, and is theirs alone", async () => {
  await preparePhone({
    replies: { 'GET /visits': onePage(visit), 'GET /visits/:id/record': { reason: 'A rash' } },
  });
  const client = createQueryClient();
  await client.fetchQuery(routeQuery('GET /visits/:id/record', { params: { id: visit.id } }));
  const stop = keepVisitCopy(client, USERS.patient.id);
  await waitFor(() => expect(disk.has(COPY_KEY)).toBe(true));
  stop();

  expect([...disk.values()].join()).not.toContain('rash');
  expect(await restoredFor(USERS.patient)).toEqual(visit);
  expect(await restoredFor(USERS.coordinator)).toBeUndefined();
});

test.each([
  ['in another format', JSON.stringify({ format: 0, data: { pages: [onePage(visit)] } })],
  ['that is damaged', '{"format'],
])('a copy %s is ignored', async (_, saved) => {
  await preparePhone();
  disk.set(COPY_KEY, saved);
  expect(await restoredFor(USERS.patient)).toBeUndefined();
});
