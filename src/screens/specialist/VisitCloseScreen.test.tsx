import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { button, press } from '../../../test/app/controls';
import { disk } from '../../../test/app/device';
import { RECORD, renderScreen, sampleVisit, UNDER_WAY } from '../../../test/app/render';
import { VisitCloseScreen } from './VisitCloseScreen';

const CLOSE = 'POST /visits/:id/close';
const NOTE = 'Contact eczema.';
const onDisk = () => [...disk.values()].join();

async function renderClose(changes = UNDER_WAY) {
  const visit = sampleVisit(changes);
  const drawn = await renderScreen(VisitCloseScreen, {
    role: 'specialist',
    params: { visitId: visit.id },
    replies: {
      'GET /visits/:id': visit,
      'GET /visits/:id/record': RECORD,
      [CLOSE]: () => Object.assign(visit, { status: 'completed' }),
    },
  });
  await screen.findByText(RECORD.reason);
  return { ...drawn, note: screen.getByLabelText('Note') };
}

test('sends the note and the follow-up, and then keeps no draft', async () => {
  const { server, note } = await renderClose();
  await fireEventAsync.changeText(note, NOTE);
  await fireEventAsync.press(screen.getByRole('checkbox'));
  expect(onDisk()).toContain(NOTE);

  await press('Save and close visit');
  await screen.findByText('The visit is closed.');
  expect(server.calls(CLOSE)).toMatchObject([{ body: { note: NOTE, followUpRequested: true } }]);
  await waitFor(() => expect(onDisk()).not.toContain(NOTE));
});

test('asks for a note', async () => {
  const { server, note } = await renderClose();
  await fireEventAsync.changeText(note, '  ');
  await press('Save and close visit');
  await screen.findByText('Fill this in.');
  expect(server.calls(CLOSE)).toEqual([]);
});

test('keeps the note when the connection is lost', async () => {
  const { server, note } = await renderClose();
  await fireEventAsync.changeText(note, NOTE);
  server.reachable = false;
  await press('Save and close visit');
  await screen.findByText(/Check your connection and try again/);
  expect(note).toHaveDisplayValue(NOTE);
  expect(onDisk()).toContain(NOTE);
});

test.each([
  [{ status: 'ready' }, /whose call was answered/],
  [{ status: 'cancelled' }, /was cancelled/],
])('says why %j cannot be closed', async (changes, reason) => {
  await renderClose(changes);
  expect(await button('Save and close visit')).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
});
