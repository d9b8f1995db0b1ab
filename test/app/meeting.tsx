import { IncomingCall } from '../../src/components/call/IncomingCall';
import { MeetingScreen } from '../../src/screens/call/MeetingScreen';
import { inMinutes, RECORD, renderScreen, sampleVisit } from './render';
import { createScriptedRoom } from './scriptedRoom';

const MeetingInApp = (props) => (
  <>
    <MeetingScreen {...props} />
    <IncomingCall />
  </>
);

/** The meeting of a visit that starts in five minutes. `change` alters the visit on the server, and tells the app. */
export async function renderMeeting(given = {}, { devices = {}, replies = {}, ...phone } = {}) {
  const visit = sampleVisit({ scheduledAt: inMinutes(5), ...given });
  const becomes = (changes) => () => Object.assign(visit, changes);
  const drawn = await renderScreen(MeetingInApp, {
    ...phone,
    params: { visitId: visit.id },
    room: createScriptedRoom(devices),
    replies: {
      'GET /visits/:id': visit,
      'GET /visits/:id/record': RECORD,
      'GET /visits/:id/presence': { patientPresent: true, specialistBusy: false },
      'POST /visits/:id/ready': becomes({ status: 'ready', missedCallAt: null }),
      'POST /visits/:id/call': becomes({ status: 'in_call' }),
      'POST /visits/:id/cancel': becomes({
        status: 'cancelled',
        cancelCause: 'patient',
        refund: 'on_its_way',
      }),
      ...replies,
    },
  });

  async function change(changes) {
    Object.assign(visit, changes);
    await drawn.server.emit({ type: 'visit.changed', visitId: visit.id });
  }
  return { ...drawn, visit, change, phase: () => drawn.room.getState().phase };
}
