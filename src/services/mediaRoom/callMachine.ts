import type { EndCause, RoomPhase } from './types';

/** With the room's half-second checks, a drop shows within two and a half seconds. */
export const STALL_MS = 1750;
export const RETRY_FOR_MS = 60_000;
/** A link that is being set up connects as soon as packets pass, so replacing it sooner only hurts slow networks. */
export const ATTEMPT_MS = 8000;

/** A link is one peer connection. A broken one is replaced, which is quicker than an ICE restart. */
export interface Call {
  phase: RoomPhase;
  endCause: EndCause | null;
  /** Null until the server has given this device its seat. */
  side: 'patient' | 'specialist' | null;
  /** The server has yet to answer the latest `enter`. */
  entering: boolean;
  /** A new link is started only once the server answers, so until then the old one may still heal. */
  wantsLink: boolean;
  heardAt: number;
  triedAt: number;
  givesUpAt: number;
}

type RoomReport = { type: 'room'; side: 'patient' | 'specialist'; calling: boolean; otherPresent: boolean };

export type CallEvent =
  | { type: 'join' | 'reconnect' | 'close' | 'socketBack' | 'asked' | 'heard' | 'tick' }
  | { type: 'offered'; linkId: string }
  | { type: 'end'; cause: EndCause }
  | RoomReport;

export type Command = 'enter' | 'leave' | 'offer' | 'ask' | 'answer' | 'dropLink' | 'checkSocket';
type Step = [Call, ...Command[]];

export const NEW_CALL: Call = {
  phase: 'preview',
  endCause: null,
  side: null,
  entering: false,
  wantsLink: false,
  heardAt: -Infinity,
  triedAt: -Infinity,
  givesUpAt: Infinity,
};

export const holdsDevices = (phase: RoomPhase) => phase !== 'closed' && phase !== 'ended';
export const hasJoined = (phase: RoomPhase) => holdsDevices(phase) && phase !== 'preview';
/** Sound and picture leave the device in these phases alone. */
export const isOnCall = (phase: RoomPhase) => hasJoined(phase) && phase !== 'waiting';
const isTrying = (phase: RoomPhase) => phase === 'connecting' || phase === 'reconnecting';

/** The call's whole course: the next state, and what the room must do. `now` is in milliseconds. */
export function advance(call: Call, event: CallEvent, now: number): Step {
  switch (event.type) {
    case 'close':
      return leave(call, { phase: 'closed' });
    case 'end':
      return isEndedBy(call.phase, event.cause) ? end(call, event.cause) : [call];
    case 'join':
      return call.phase === 'preview' ? enter({ ...call, phase: 'waiting', wantsLink: true }, now) : [call];
    case 'reconnect':
      return call.phase === 'lost' ? retry(startTrying(call, 'reconnecting', now), now) : [call];
  }
  if (!hasJoined(call.phase)) return [call];

  switch (event.type) {
    case 'room':
      return followRoom(call, event, now);
    case 'socketBack':
      return enter({ ...call, wantsLink: call.phase !== 'live' && call.phase !== 'lost' }, now);
    case 'asked':
      return call.side === 'specialist' ? [withNewLink(call, now), 'offer'] : [call];
    case 'offered':
      return call.side === 'patient' ? [withNewLink(call, now), 'answer'] : [call];
    case 'heard':
      return [{ ...call, heardAt: now, wantsLink: false, phase: isOnCall(call.phase) ? 'live' : call.phase }];
    case 'tick':
      return checkDeadlines(call, now);
  }
}

function isEndedBy(phase: RoomPhase, cause: EndCause): boolean {
  return cause === 'other_hung_up' || cause === 'unanswered' ? isOnCall(phase) : holdsDevices(phase);
}

function end(call: Call, endCause: EndCause): Step {
  return leave(call, { phase: 'ended', endCause });
}

function leave(call: Call, after: Partial<Call>): Step {
  const next = { ...NEW_CALL, ...after };
  return hasJoined(call.phase) ? [next, 'dropLink', 'leave'] : [next];
}

function enter(call: Call, now: number): Step {
  return [{ ...call, entering: true, triedAt: now }, 'enter'];
}

function retry(call: Call, now: number): Step {
  return [...enter({ ...call, wantsLink: true }, now), 'checkSocket'];
}

function startTrying(call: Call, phase: 'connecting' | 'reconnecting', now: number): Call {
  return { ...call, phase, triedAt: now, givesUpAt: now + RETRY_FOR_MS };
}

/** A side that has given up helps the other's attempt, but stays `lost`, or the two would wake each other forever. */
function withNewLink(call: Call, now: number): Call {
  const next = { ...call, wantsLink: false, heardAt: -Infinity, triedAt: now };
  return call.phase === 'live' ? startTrying(next, 'reconnecting', now) : next;
}

function followRoom(call: Call, room: RoomReport, now: number): Step {
  const { side, calling, otherPresent } = room;
  if (isOnCall(call.phase) && !calling) return end(call, 'unanswered');

  let next = followPhase({ ...call, side, entering: false, wantsLink: false }, room, now);
  const commands: Command[] = [];
  // Whoever comes second starts the link. It is set up ahead of the call, and carries nothing until then.
  if (call.wantsLink && otherPresent) {
    next = withNewLink(next, now);
    commands.push(side === 'specialist' ? 'offer' : 'ask');
  }
  if (!calling && !otherPresent) commands.push('dropLink');
  // Entering again answers the call, which a phone that fell asleep in its seat cannot do.
  if (calling && call.phase === 'waiting' && call.side === 'patient') commands.push('enter');
  return [next, ...commands];
}

function followPhase(call: Call, { calling, otherPresent }: RoomReport, now: number): Call {
  const starting = call.phase === 'waiting' || call.phase === 'ringing' || call.phase === 'connecting';
  if (!calling || !starting) return call;
  if (now - call.heardAt < STALL_MS) return { ...call, phase: 'live' };
  if (!otherPresent) return { ...call, phase: 'ringing' };
  return call.phase === 'connecting' ? call : startTrying(call, 'connecting', now);
}

function checkDeadlines(call: Call, now: number): Step {
  if (call.phase === 'live' && now - call.heardAt >= STALL_MS) {
    return retry(startTrying(call, 'reconnecting', now), now);
  }
  if (isTrying(call.phase) && now >= call.givesUpAt) {
    return [{ ...call, phase: 'lost', wantsLink: false }, 'dropLink'];
  }
  if (now - call.triedAt < ATTEMPT_MS) return [call];
  if (isTrying(call.phase)) return retry(call, now);
  return call.entering ? enter(call, now) : [call];
}
