import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { button, press } from '../../../test/app/controls';
import { renderMeeting } from '../../../test/app/meeting';
import { goOffline, UNDER_WAY } from '../../../test/app/render';

async function renderLiveCall(options = {}) {
  const meeting = await renderMeeting(UNDER_WAY, options);
  await press('Return to the call');
  await act(async () => meeting.room.goLive());
  return {
    ...meeting,
    play: (change) => act(async () => meeting.room.play(change)),
    end: (cause) => act(async () => meeting.room.end(cause)),
  };
}

test('a call that is under way is not entered without a tap', async () => {
  const { phase } = await renderMeeting(UNDER_WAY);
  await screen.findByText('Your call with Ingrid Holm is still open');
  expect(phase()).toBe('preview');
});

describe('a live call', () => {
  test('shows both pictures, the time, and only what the statistics say', async () => {
    const { play } = await renderLiveCall();
    expect(screen.getByLabelText('Video of Ingrid Holm')).toHaveProp('mirror', false);
    expect(screen.getByLabelText('Your camera')).toHaveProp('mirror', true);
    expect(screen.getByRole('timer')).toHaveTextContent(/^3:\d\d$/);
    expect(screen.getByText('Encrypted')).toBeVisible();
    expect(screen.getByText('Good connection')).toBeVisible();

    await play({ encrypted: false, quality: 'fair' });
    expect(screen.queryByText('Encrypted')).toBeNull();
    expect(screen.getByText('Fair connection')).toBeVisible();
  });

  test('mutes, flips and turns the camera off', async () => {
    const { room } = await renderLiveCall();
    await press('Mute');
    expect(screen.getByText('You are muted')).toBeVisible();
    await press('Flip camera');
    expect(screen.getByLabelText('Your camera')).toHaveProp('mirror', false);
    await press('Camera off');
    expect(screen.getByText('Your camera is off')).toBeVisible();
    expect(room.getState().choices).toMatchObject({ muted: true, cameraOff: true, facing: 'environment' });

    await press('Unmute');
    await press('Camera on');
    expect(room.getState().choices).toMatchObject({ muted: false, cameraOff: false });
  });

  test("shows the other side's mute and camera-off as labels with their initials", async () => {
    const { play } = await renderLiveCall();
    await play({ remoteStream: null, other: { muted: true, cameraOff: true, soundOnly: false } });
    expect(screen.getByText('Ingrid is muted')).toBeVisible();
    expect(screen.getByText("Ingrid's camera is off")).toBeVisible();
    expect(screen.getByText('IH', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('explains a camera that will not turn on', async () => {
    await renderLiveCall({ devices: { camera: 'denied' } });
    expect(screen.queryByText('Allow the camera')).toBeNull();
    await press('Camera on');
    expect(await button('Open settings')).toBeOnTheScreen();
  });

  test('offers sound only when the quality stays poor, and the camera undoes it', async () => {
    const { room, play } = await renderLiveCall();
    await play({ quality: 'poor', staysPoor: true });
    await press('Use sound only');
    expect(screen.getByText('Sound only')).toBeVisible();
    await press('Camera on');
    expect(room.getState().choices.soundOnly).toBe(false);

    await press('Keep video');
    expect(screen.queryByText('Use sound only')).toBeNull();
  });

  test('says Reconnecting, and shows the button only once the retries have run out', async () => {
    const { play, phase } = await renderLiveCall();
    await play({ phase: 'reconnecting', remoteStream: null });
    expect(screen.getByText('Reconnecting')).toBeVisible();
    expect(screen.queryByText('Reconnect')).toBeNull();

    await play({ phase: 'lost' });
    await press('Reconnect');
    expect(phase()).toBe('reconnecting');
  });

  test('minds a lost server only until the call is through', async () => {
    const { server, play } = await renderLiveCall();
    await goOffline(server);
    expect(screen.queryByText('Reconnecting')).toBeNull();
    await play({ phase: 'ringing' });
    expect(screen.getByText('Reconnecting')).toBeVisible();
  });

  test('tells screen readers of each change', async () => {
    const announced = (text) => {
      if (Platform.OS === 'ios')
        return AccessibilityInfo.announceForAccessibility.mock.lastCall[0].includes(text);
      let element = screen.getByText(text);
      while (element && !element.props['aria-live']) element = element.parent;
      return element !== null;
    };
    const { play, end } = await renderLiveCall();
    expect(announced('You are in the call with Ingrid Holm')).toBe(true);
    await play({ phase: 'reconnecting' });
    expect(announced('Reconnecting')).toBe(true);
    await end('other_hung_up');
    expect(announced('Ingrid Holm left the call')).toBe(true);
  });
});

describe('the end of a call', () => {
  test.each([
    ['hung_up', 'You left the call', 'Return to the call'],
    ['other_hung_up', 'Ingrid Holm left the call', 'Return to the call'],
    ['unanswered', 'No answer', 'Return to the call'],
    ['refused', "We couldn't put you through", 'Return to the call'],
    ['taken_over', 'The call moved to another device', 'Continue here instead'],
  ])('%s has its words and a way back in', async (cause, title, wayBack) => {
    const { end, phase } = await renderLiveCall();
    await end(cause);
    expect(screen.getByText(title)).toBeVisible();
    expect(await button('Back to Home')).toBeVisible();
    await press(wayBack);
    expect(phase()).toBe('waiting');
  });

  test('leads the specialist to Visit close', async () => {
    const { route, visit } = await renderLiveCall({ role: 'specialist' });
    await press('Hang up');
    await press('Close visit');
    expect(route()).toMatchObject({ name: 'VisitClose', params: { visitId: visit.id } });
  });

  test('lets the specialist call again after no answer', async () => {
    const { room, server } = await renderMeeting({ status: 'ready' }, { role: 'specialist' });
    await button('Call patient');
    await act(async () => room.end('unanswered'));
    expect(screen.queryByText('Close visit')).toBeNull();
    await press('Call again');
    await button('Hang up');
    expect(server.calls('POST /visits/:id/call')).toHaveLength(1);
  });

  test.each([
    [{ status: 'completed' }, 'Thank you for your visit'],
    [{ status: 'cancelled', cancelCause: 'clinic' }, "The clinic had to cancel this visit. We're sorry."],
    [{ status: 'no_show' }, 'The visit was missed'],
  ])('%j leads the patient to the visit', async (outcome, text) => {
    const { change, route } = await renderLiveCall();
    await change(outcome);
    await screen.findByText(text);
    await press('See the visit');
    expect(route().name).toBe('Visit');
  });
});
