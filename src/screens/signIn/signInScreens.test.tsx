import { screen } from '@testing-library/react-native';
import { press } from '../../../test/app/controls';
import { keychain } from '../../../test/app/device';
import { EID, preparePhone, refusal, renderScreen } from '../../../test/app/render';
import { launchApp, renderApp } from '../../../test/app/renderApp';
import { signIn } from '../../i18n/locales/en/signIn';
import { ContactScreen } from './ContactScreen';

const START = 'POST /auth/eid/start';
const RESULT = 'GET /auth/eid/result';
const openWelcome = (phone?) =>
  renderApp({ role: null, replies: { [START]: EID.started, [RESULT]: EID.pending }, ...phone });

test('Welcome gives the notices, in either language', async () => {
  await openWelcome();
  expect(await screen.findByText(/exemption card is not accepted/)).toBeOnTheScreen();
  expect(screen.getByText(/call 112/)).toBeOnTheScreen();
  await press('Svenska');
  expect(await screen.findByText('Ingen remiss behövs')).toBeOnTheScreen();
});

test('offline, signing in is disabled with the reason', async () => {
  await openWelcome({ offline: true });
  expect(await screen.findByRole('button', { name: 'Sign in with e-ID' })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('every failure, an unknown one too, has its own sentence and leaves a retry', async () => {
  const server = await openWelcome();
  for (const [failure, sentence] of Object.entries({
    ...signIn.failures,
    unheard_of: signIn.failures.failed,
  })) {
    server.replies[START] = { status: 'failed', failure };
    await press('Sign in with e-ID');
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  }
});

test('the QR code comes with instructions, and going back cancels the order', async () => {
  const server = await openWelcome();
  await press('Use e-ID on another device');
  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  expect(screen.getByText('Point the camera at the whole code.')).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByText(signIn.failures.cancelled)).toBeOnTheScreen();
  expect(server.calls('POST /auth/eid/cancel')).toHaveLength(1);
});

test('a sign-in survives the app being killed behind the e-ID app', async () => {
  const before = await openWelcome();
  await press('Sign in with e-ID');
  await screen.findByRole('button', { name: 'Open the e-ID app', disabled: false });
  const saved = keychain.get('signIn');
  await screen.unmountAsync();

  const after = await preparePhone({ role: null, replies: { [RESULT]: EID.complete } });
  keychain.set('signIn', saved);
  await launchApp();
  expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  expect(before.calls(START)[0].headers).toMatchObject(after.calls(RESULT)[0].headers);
  expect(after.calls(START)).toEqual([]);
});

test.each([
  ['Terms', /Cancel more than 24 hours before/],
  ['Privacy', /Only you and the coordinators/],
])('%s can be read before signing in', async (link, text) => {
  await openWelcome({ offline: true });
  await press(link);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("Contact shows the clinic's details, after a retry if need be", async () => {
  const { server } = await renderScreen(ContactScreen, {
    role: null,
    replies: { 'GET /clinic': refusal('server_fault') },
  });
  await screen.findByText("We couldn't load this");
  server.replies['GET /clinic'] = {
    name: 'Kliniken',
    address: 'Gatan 1',
    phone: '08-12 34',
    email: 'a@example.com',
  };
  await press('Try again');
  expect(await screen.findByText('08-12 34')).toBeOnTheScreen();
});
