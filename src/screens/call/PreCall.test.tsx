import { act, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { button, press } from '../../../test/app/controls';
import { renderMeeting } from '../../../test/app/meeting';
import { goOffline, inMinutes, refusal, sampleVisit } from '../../../test/app/render';
import * as activity from '../../services/activity';
import { setCallIntent } from '../../store/callIntent';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: async () => undefined,
}));

describe('the pre-call check', () => {
  test('shows the tip, the preview and the level, and joins only after "I\'m ready"', async () => {
    const { room, phase } = await renderMeeting();
    await screen.findByText('Choose a calm, well-lit place');
    expect(screen.getByLabelText('Your camera')).toHaveProp('mirror', true);
    expect(screen.getAllByText('Works')).toHaveLength(3);
    expect(screen.getByText("Your specialist can't call until you tap here.")).toBeVisible();
    await act(async () => room.play({ microphoneLevel: 0.5 }));
    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 3, max: 6 });
    expect(phase()).toBe('preview');

    await press("I'm ready");
    await screen.findByText('Waiting for your specialist to call');
    expect(phase()).toBe('waiting');
  });

  test.each([
    [11, /^Opens at 09:01.*10 minutes before/],
    [3 * 24 * 60, /^Opens Thu 4 Feb at 08:50/],
  ])('runs %i minutes ahead, and says when "I\'m ready" opens', async (minutes, reason) => {
    await renderMeeting({ scheduledAt: inMinutes(minutes) });
    expect(await button("I'm ready")).toBeDisabled();
    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByLabelText('Your camera')).toBeVisible();
  });

  test('warns of the fee once the visit has started', async () => {
    await renderMeeting({ scheduledAt: inMinutes(-1) });
    await screen.findByText('Your visit has started');
    expect(screen.getByText(/may count as missed, and the fee applies/)).toBeVisible();
  });

  test.each([
    [{ camera: 'denied' }, 'Allow the camera'],
    [{ camera: 'missing' }, 'No camera was found'],
    [{ camera: 'busy' }, 'The camera is in use'],
    [{ microphone: 'denied' }, 'Allow the microphone'],
    [{ microphone: 'missing' }, 'No microphone was found'],
    [{ microphone: 'busy' }, 'The microphone is in use'],
    [{ camera: 'denied', microphone: 'denied' }, 'Allow the camera and the microphone'],
  ])('explains %j until it is mended', async (devices, title) => {
    const { room } = await renderMeeting({}, { devices });
    await screen.findByText(title);
    expect(
      screen.getByRole('button', { name: "I'm ready", disabled: 'microphone' in devices }),
    ).toBeVisible();
    expect(screen.queryByText('Open settings') !== null).toBe(title.startsWith('Allow'));

    Object.assign(room.devices, { camera: 'ok', microphone: 'ok' });
    await press('Check again');
    expect(screen.queryByText(title)).toBeNull();
    expect(await button("I'm ready")).toBeEnabled();
  });

  test("links to the system's settings", async () => {
    await renderMeeting({}, { devices: { camera: 'denied' }, language: 'sv' });
    await press('Öppna inställningar');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('fails its connection check while offline', async () => {
    const { server } = await renderMeeting();
    await button("I'm ready");
    await goOffline(server);
    expect(screen.getByText('Offline')).toBeVisible();
    expect(await button("I'm ready")).toBeDisabled();
  });

  test('stays, with the reason, when "I\'m ready" fails', async () => {
    const { phase } = await renderMeeting(
      {},
      { replies: { 'POST /visits/:id/ready': refusal('server_fault') } },
    );
    await press("I'm ready");
    await screen.findByText(/Something went wrong on our side/);
    expect(phase()).toBe('preview');
  });

  test('opens no device until the visit has loaded', async () => {
    const { server, visit, phase } = await renderMeeting(
      {},
      { replies: { 'GET /visits/:id': refusal('server_fault') } },
    );
    await button('Try again');
    await waitFor(() => expect(phase()).toBe('closed'));
    server.replies['GET /visits/:id'] = visit;
    await press('Try again');
    expect(await button("I'm ready")).toBeEnabled();
  });
});

describe('waiting for the call', () => {
  test('keeps the screen and the session awake, and lets go on leaving', async () => {
    const release = jest.fn();
    const attend = jest.spyOn(activity, 'attend').mockReturnValueOnce(release);
    activateKeepAwakeAsync.mockClear();
    const { phase } = await renderMeeting({ status: 'ready' });
    await screen.findByText('Ingrid Holm can see that you are ready.');
    expect(screen.getByText(/Keep the app open/)).toBeVisible();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(attend).toHaveBeenCalledTimes(1);

    await screen.unmountAsync();
    expect(release).toHaveBeenCalled();
    await waitFor(() => expect(phase()).toBe('closed'));
  });

  test('says when the specialist is with another patient', async () => {
    const replies = { 'GET /visits/:id/presence': { patientPresent: true, specialistBusy: true } };
    await renderMeeting(
      { status: 'ready', scheduledAt: inMinutes(-14), readyAt: inMinutes(-14) },
      { replies },
    );
    await screen.findByText(/Ingrid Holm is with another patient/);
    expect(screen.queryByText('Cancel and get a refund')).toBeNull();
  });

  test('offers the refund 15 minutes after the start', async () => {
    const { server } = await renderMeeting({
      status: 'ready',
      scheduledAt: inMinutes(-15),
      readyAt: inMinutes(-15),
    });
    await press('Cancel and get a refund');
    await press('Yes, cancel it');
    await screen.findByText('350 SEK, refund on its way');
    expect(server.calls('POST /visits/:id/cancel')).toMatchObject([{ body: { acceptLateFee: false } }]);
  });

  test('asks a patient who missed a call to say that they are back', async () => {
    const { phase } = await renderMeeting({
      status: 'ready',
      readyAt: inMinutes(-2),
      missedCallAt: inMinutes(-1),
    });
    await screen.findByText('You missed a call from Ingrid Holm');
    expect(phase()).toBe('preview');
    await press("I'm ready");
    expect(await screen.findByText('Waiting for your specialist to call')).toBeVisible();
  });

  test('opens the call by itself, without asking', async () => {
    const { server, room, visit } = await renderMeeting({ status: 'ready' });
    await screen.findByText('Waiting for your specialist to call');
    await server.emit({ type: 'call.incoming', visitId: visit.id });
    expect(screen.queryByText('Answer')).toBeNull();
    await act(async () => room.goLive());
    expect(screen.getByLabelText('Video of Ingrid Holm')).toBeVisible();
    expect(room.isRinging()).toBe(false);
  });
});

describe("the specialist's check", () => {
  const role = 'specialist';

  test('shows the patient, and calls once they are ready', async () => {
    const { change } = await renderMeeting({}, { role });
    await screen.findByText('An itchy rash.');
    expect(screen.getByText('19009900-0001')).toBeVisible();
    expect(await button('Call patient')).toBeDisabled();

    await change({ status: 'ready' });
    await screen.findByRole('button', { name: 'Call patient', disabled: false });
    await press('Call patient');
    expect(await button('Hang up')).toBeVisible();
  });
});

describe('"Call patient" on My day', () => {
  beforeEach(() => setCallIntent(sampleVisit().id, 'call'));

  test('rings once, with no second tap', async () => {
    const { server } = await renderMeeting({ status: 'ready' }, { role: 'specialist' });
    await button('Hang up');
    expect(server.calls('POST /visits/:id/call')).toHaveLength(1);
  });

  test('rings nobody without a microphone, nor by surprise once there is one', async () => {
    const { server, room } = await renderMeeting(
      { status: 'ready' },
      { role: 'specialist', devices: { microphone: 'busy' } },
    );
    expect(await button('Call patient')).toBeDisabled();
    room.devices.microphone = 'ok';
    await press('Check again');
    expect(await button('Call patient')).toBeEnabled();
    expect(server.calls('POST /visits/:id/call')).toEqual([]);
  });
});
