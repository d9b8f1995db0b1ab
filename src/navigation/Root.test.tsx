import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press } from '../../test/app/controls';
import { EID, refusal, sampleVisit } from '../../test/app/render';
import { renderApp } from '../../test/app/renderApp';
import { createScriptedRoom } from '../../test/app/scriptedRoom';

test.each([
  ['patient', ['Home', 'My visits', 'Messages, 2 unread', 'Profile']],
  ['specialist', ['My day', 'Availability', 'Profile']],
  ['coordinator', ['Dashboard, 2 unread', 'Book', 'Profile']],
])('a %s gets their own tabs', async (role, tabs) => {
  await renderApp({ role, replies: { 'GET /threads/unread': { unread: 2 } } });
  for (const name of tabs) await screen.findByRole('tab', { name });
  expect(screen.getAllByRole('tab')).toHaveLength(tabs.length);
});

test('any 401 returns to Sign-in and says why', async () => {
  await renderApp({ replies: { 'GET /visits': refusal('session_expired') } });
  expect(await screen.findByText(/after 30 minutes of inactivity/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a link to a visit opens it after sign-in', async () => {
  const visit = sampleVisit();
  const replies = {
    'POST /auth/eid/start': EID.started,
    'GET /auth/eid/result': EID.complete,
    'GET /visits/:id': visit,
  };
  Linking.addEventListener.mockClear();
  await renderApp({ role: null, replies });
  await screen.findByText('No referral needed');
  const url = `hemstund://app/visit/${visit.id}`;
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

  await press('Sign in with e-ID');
  expect(await screen.findByRole('heading', { name: 'Your visit' })).toBeOnTheScreen();
});

test('a failed download of the signed-in app can be tried again', async () => {
  const loadMediaRoom = jest.fn(async () => createScriptedRoom()).mockRejectedValueOnce(new Error('Cut off'));
  await renderApp({ services: { loadMediaRoom } });
  await press('Try again');
  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
});

test('a crash is reported, and the app can be drawn anew', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const reportCrash = jest.fn();
  const server = await renderApp({ services: { reportCrash }, replies: { 'GET /drop-in': [null] } });
  await screen.findByText('Something went wrong');
  log.mockRestore();
  expect(reportCrash).toHaveBeenCalledWith(expect.any(TypeError));

  server.replies['GET /drop-in'] = [];
  await press('Try again');
  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
});
