import { screen } from '@testing-library/react-native';
import { press, typeInto } from '../../../test/app/controls';
import { inMinutes, refusal, renderScreen, sampleVisit, SPECIALIST } from '../../../test/app/render';
import { BookFollowUpScreen } from './BookFollowUpScreen';
import { BookForPatientScreen } from './BookForPatientScreen';

const BOOK = 'POST /patients/:id/visits';
const SEARCH = 'POST /patients/search';
const NUMBER = '900803-2386';

const visit = sampleVisit();
const patient = { ...visit.patient, hasProfile: true, partner: 'Norrsken' };

const slots = [
  { id: 'first', start: inMinutes(60) },
  { id: 'second', start: inMinutes(80) },
];

const open = (Screen, replies, params?) =>
  renderScreen(Screen, {
    role: 'coordinator',
    params,
    replies: {
      'GET /specialties': [{ specialty: 'dermatology', firstFree: { ...slots[0], specialist: SPECIALIST } }],
      'GET /specialists/:id/slots': { slots, later: null },
      ...replies,
    },
  });

async function search(number) {
  await typeInto('Personal ID number', number);
  await press('Find patient');
}

test('the search says what is wrong: the number, nobody found, or no profile', async () => {
  const { server } = await open(BookForPatientScreen, { [SEARCH]: { patient: null } });

  await search('900803');
  await screen.findByText(/Check the personal ID number/);
  expect(server.calls(SEARCH)).toEqual([]);

  await search(NUMBER);
  await screen.findByText(/No patient has that number/);

  server.replies[SEARCH] = { patient: { ...patient, hasProfile: false } };
  await search(NUMBER);
  expect(await screen.findByText(/Alva Berg has not saved a profile/)).toBeOnTheScreen();
});

test('when the time is taken, another is chosen and the type and reason are kept', async () => {
  const { server, route } = await open(BookForPatientScreen, {
    [SEARCH]: { patient },
    [BOOK]: ({ body }) => (body.slotId === 'first' ? refusal('slot_taken') : visit),
  });
  await search(NUMBER);
  await press(/First available/);
  await screen.findByText('Norrsken pays for this visit.');
  await press('Follow-up', 'radio');
  await typeInto(/Reason for the visit/, 'Test results');

  await press('Book and send instructions');
  await screen.findByText(/That time was just taken/);
  await press('Change time');
  await press(/^10:20/);
  await press('Book and send instructions');

  await screen.findByText(/Alva Berg gets the instructions/);
  expect(server.calls(BOOK).at(-1).body).toEqual({
    slotId: 'second',
    kind: 'follow_up',
    reason: 'Test results',
  });
  expect(route()).toMatchObject({ name: 'VisitAdmin', params: { visitId: visit.id } });
});

test('a follow-up starts at its specialist’s times, and says if a colleague closes the task', async () => {
  const task = { id: 'task', kind: 'follow_up', visit, patient, done: false };
  const { server } = await open(BookFollowUpScreen, { 'GET /tasks/:id': task }, { taskId: task.id });

  await press(/^10:00/);
  expect(screen.getByRole('radio', { name: 'Follow-up' })).toBeChecked();

  server.replies['GET /tasks/:id'] = { ...task, done: true };
  await server.emit({ type: 'tasks.changed' });
  expect(await screen.findByText(/This task is already closed/)).toBeOnTheScreen();
});
