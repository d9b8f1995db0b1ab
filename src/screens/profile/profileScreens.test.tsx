import { act, screen, waitFor } from '@testing-library/react-native';
import { press, typeInto } from '../../../test/app/controls';
import { disk, keychain } from '../../../test/app/device';
import { refusal, renderScreen, USERS } from '../../../test/app/render';
import { renderApp } from '../../../test/app/renderApp';
import { queueMessage } from '../../services/outbox/outbox';
import { ProfileScreen } from './ProfileScreen';

const SAVE = 'PUT /me/profile';
const saved = ({ body }) => ({ ...USERS.patient, ...body });

test('a new patient must save a valid e-mail address before Home', async () => {
  const server = await renderApp({ user: { email: null }, replies: { [SAVE]: saved } });
  expect(await screen.findByDisplayValue('19009900-0001')).toHaveProp('readOnly', true);
  await typeInto('E-mail', 'alva@');
  await press('Save and continue');
  await waitFor(() => expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true));
  expect(server.calls(SAVE)).toEqual([]);

  await typeInto('E-mail', ' Alva@Example.com ');
  await typeInto(/^Phone/, '070-174 06 05');
  await press('Save and continue');
  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  expect(server.calls(SAVE)[0].body).toEqual({
    email: 'alva@example.com',
    phone: '+46701740605',
    agreementCode: null,
  });
});

test('a refused save keeps what was typed, and a good one says so', async () => {
  const { server } = await renderScreen(ProfileScreen, { replies: { [SAVE]: refusal('agreement_invalid') } });
  await typeInto(/^Agreement code/, 'wrong-1');
  await press('Save');
  expect(await screen.findByText(/That code isn't valid/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('wrong-1')).toBeOnTheScreen();

  server.replies[SAVE] = saved;
  await typeInto(/^Agreement code/, 'right-1');
  await press('Save');
  expect(await screen.findByText('Your details are saved.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('RIGHT1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('language and theme are kept, and mail follows the language', async () => {
  const server = await renderApp({ replies: { 'PUT /me/language': saved } });
  await press('Profile', 'tab');
  await press('Dark', 'radio');
  await press('Svenska', 'radio');
  expect(await screen.findByRole('radio', { name: 'Mörkt' })).toBeChecked();
  await waitFor(() => expect(server.calls('PUT /me/language')).toMatchObject([{ body: { language: 'sv' } }]));
  expect(JSON.parse(disk.get('preferences')).state).toEqual({ language: 'sv', theme: 'dark' });
});

test("a language that someone left on the device does not change the next person's mail", async () => {
  const server = await renderApp({ language: 'sv', user: { language: 'en' } });
  await press('Profil', 'tab');
  expect(await screen.findByRole('radio', { name: 'Svenska' })).toBeChecked();
  expect(server.calls('PUT /me/language')).toEqual([]);
});

test("signing out warns of unsent messages, then wipes this person's data and nobody else's", async () => {
  await renderApp({ offline: true });
  await press('Profile', 'tab');
  disk.set('user/another/outbox', '[]');
  const thread = { id: 'thread', subject: 'Rash', isNew: true };
  await act(() => queueMessage(USERS.patient.id, thread, { body: 'It itches.', photos: [] }));

  await press('Sign out');
  expect(await screen.findByText(/One message hasn't been sent/)).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await screen.findByText('You are signed out.')).toBeOnTheScreen();
  expect([...disk.keys()].filter((key) => key.startsWith('user/'))).toEqual(['user/another/outbox']);
  expect(keychain.get('session')).not.toMatch(/patient-token|Alva/);
});

test('a specialist is warned of duty and of an unsent note before signing out', async () => {
  const { server } = await renderScreen(ProfileScreen, {
    role: 'specialist',
    replies: { 'GET /drop-in/duty': { active: true } },
  });
  await waitFor(() => expect(server.calls('GET /drop-in/duty')).toHaveLength(2));
  disk.set(`user/${USERS.specialist.id}/note/visit`, JSON.stringify({ note: 'Mild eczema.' }));
  await press('Sign out');
  expect(await screen.findByText(/You are on drop-in duty/)).toBeOnTheScreen();
  expect(screen.getByText(/A visit note hasn't been saved/)).toBeOnTheScreen();
  await press('Stay signed in');
  expect(server.calls('POST /auth/sign-out')).toEqual([]);
});
