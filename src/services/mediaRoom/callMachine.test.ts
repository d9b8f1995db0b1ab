import fc from 'fast-check';
import {
  advance,
  ATTEMPT_MS,
  hasJoined,
  holdsDevices,
  isOnCall,
  NEW_CALL,
  RETRY_FOR_MS,
  STALL_MS,
} from './callMachine';

const SEEDED = { seed: 20270107, numRuns: 300 };
const CAUSES = ['hung_up', 'other_hung_up', 'unanswered', 'completed', 'cancelled', 'taken_over', 'refused'];

function startCall(side) {
  let now = 0;
  const player = {
    call: NEW_CALL,
    play(event, afterMs = 0) {
      now += afterMs;
      const [call, ...commands] = advance(player.call, event.type ? event : { type: event }, now);
      player.call = call;
      return commands;
    },
    room: (facts = {}) => player.play({ type: 'room', side, calling: true, otherPresent: true, ...facts }),
  };
  return player;
}

function liveCall(side) {
  const player = startCall(side);
  player.play('join');
  player.room();
  player.play('heard');
  return player;
}

describe('in any order of events', () => {
  const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 30 }, rare);
  const named = (...types) => fc.constantFrom(...types).map((type) => ({ type }));
  const eventFor = (side) =>
    mostly(
      fc.oneof(
        named('tick', 'tick', 'heard'),
        named('join', 'reconnect', 'socketBack', 'asked', 'offered', 'tick'),
        fc.record({
          type: fc.constant('room'),
          side: fc.constant(side),
          calling: mostly(fc.constant(true), fc.constant(false)),
          otherPresent: fc.boolean(),
        }),
      ),
      fc.oneof(named('close'), fc.record({ type: fc.constant('end'), cause: fc.constantFrom(...CAUSES) })),
    );
  const pause = fc.constantFrom(0, 500, STALL_MS, ATTEMPT_MS, RETRY_FOR_MS / 2);

  const histories = fc
    .constantFrom('patient', 'specialist')
    .chain((side) => fc.array(fc.tuple(eventFor(side), pause), { maxLength: 80, size: 'max' }))
    .map((events) => {
      const player = startCall();
      let now = 0;
      return events.map(([event, afterMs]) => {
        const before = player.call.phase;
        const commands = player.play(event, afterMs);
        return { event, before, after: player.call.phase, commands, now: (now += afterMs) };
      });
    });
  const holds = (check) =>
    fc.assert(
      fc.property(histories, (steps) => steps.every((step, index) => check(step, steps.slice(0, index + 1)))),
      SEEDED,
    );

  test('the histories reach every phase', () => {
    const phases = fc.sample(histories, SEEDED).flatMap((steps) => steps.map(({ after }) => after));
    expect(new Set(phases).size).toBe(9);
  });

  test('no media is sent before the person has joined and the specialist has called', () => {
    holds(({ after }, past) => {
      const joinedAt = past.findIndex(({ event }) => event.type === 'join');
      return !isOnCall(after) || (joinedAt >= 0 && past.slice(joinedAt).some(({ event }) => event.calling));
    });
  });

  test('every way out drops the link and leaves, and nothing follows', () => {
    holds(({ before, after, commands }) => {
      if (!holdsDevices(before)) return !holdsDevices(after) && commands.length === 0;
      const leaving = hasJoined(before) && !hasJoined(after);
      return leaving ? commands.join() === 'dropLink,leave' : !commands.includes('leave');
    });
  });

  test('neither the socket nor the other side’s absence disturbs a live call', () => {
    holds(({ event, before, after, commands }) => {
      if (before !== 'live' || !(event.type === 'socketBack' || event.calling)) return true;
      return after === 'live' && commands.every((command) => command === 'enter');
    });
  });

  test('a call stays live only while media arrives', () => {
    holds(({ event, after, now }, past) => {
      if (event.type !== 'tick' || after !== 'live') return true;
      return past.some((step) => step.event.type === 'heard' && now - step.now < STALL_MS);
    });
  });

  test('retries last 60 seconds, no more and no less', () => {
    holds(({ event, before, after, now }, past) => {
      if (event.type !== 'tick' || !before.endsWith('connecting'))
        return after !== 'lost' || before === 'lost';
      const began = past.findLast((step) => step.before !== before);
      return (after === 'lost') === now - began.now >= RETRY_FOR_MS;
    });
  });

  test('time alone never ends a call, and media always revives one', () => {
    holds(({ event, before, after }) => {
      if (event.type === 'tick') return holdsDevices(before) === holdsDevices(after);
      return event.type !== 'heard' || !isOnCall(before) || after === 'live';
    });
  });
});

test('the link is set up ahead by whoever comes second, and the call keeps it', () => {
  const patient = startCall('patient');
  const specialist = startCall('specialist');
  patient.play('join');
  patient.room({ calling: false, otherPresent: false });
  specialist.play('join');

  expect(specialist.room({ calling: false })).toEqual(['offer']);
  expect(patient.room({ calling: false })).toEqual([]);
  expect(patient.play('offered')).toEqual(['answer']);
  expect(specialist.room()).toEqual([]);
  expect(patient.room()).toEqual(['enter']);
  expect(patient.room()).toEqual([]);
});

test('a stalled link is kept until the server answers, so it can heal while the server is away', () => {
  const specialist = liveCall('specialist');
  expect(specialist.play('tick', STALL_MS)).toEqual(['enter', 'checkSocket']);
  specialist.play('heard', 1000);
  expect(specialist.call.phase).toBe('live');
  expect(specialist.room()).toEqual([]);
});

test('a patient whose media stalls asks for a new link, once an attempt', () => {
  const patient = liveCall('patient');
  patient.play('tick', STALL_MS);
  expect(patient.room()).toEqual(['ask']);
  expect(patient.play('tick', ATTEMPT_MS - 1)).toEqual([]);
  patient.play('tick', 1);
  expect(patient.room()).toEqual(['ask']);
});

test('a side that has given up comes back when the other presses the button', () => {
  const patient = liveCall('patient');
  patient.play('tick', STALL_MS);
  expect(patient.play('tick', RETRY_FOR_MS)).toEqual(['dropLink']);
  expect(patient.play('offered')).toEqual(['answer']);
  expect(patient.call.phase).toBe('lost');
  patient.play('heard');
  expect(patient.call.phase).toBe('live');
});

test('a waiting patient whom the server did not answer enters again', () => {
  const patient = startCall('patient');
  patient.play('join');
  expect(patient.play('tick', ATTEMPT_MS)).toEqual(['enter']);
  patient.room({ calling: false });
  expect(patient.play('tick', ATTEMPT_MS)).toEqual([]);
});
