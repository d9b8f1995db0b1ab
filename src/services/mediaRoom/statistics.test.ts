import { assess, UNMEASURED } from './statistics';

const SECURED = {
  dtlsState: 'connected',
  dtlsCipher: 'TLS_AES_128_GCM_SHA256',
  srtpCipher: 'AEAD_AES_128_GCM',
};

/** Reads a connection once a second, each second as described. */
function measure(...seconds) {
  let [packetsReceived, packetsLost] = [0, 0];
  return [{}, ...seconds].reduce((health, second, index) => {
    const {
      received = 100,
      lost = 0,
      roundTrip = 0.02,
      jitter = 0,
      sentLoss = 0,
      transport = SECURED,
    } = second;
    packetsReceived += received;
    packetsLost += lost;
    const statistics = [
      { id: 'T', type: 'transport', selectedCandidatePairId: 'used', ...transport },
      { id: 'spare', type: 'candidate-pair', currentRoundTripTime: 5 },
      { id: 'used', type: 'candidate-pair', currentRoundTripTime: roundTrip },
      { id: 'I', type: 'inbound-rtp', kind: 'audio', packetsReceived, packetsLost, jitter },
      { id: 'R', type: 'remote-inbound-rtp', kind: 'audio', fractionLost: sentLoss },
    ];
    return assess(health, statistics, index * 1000);
  }, UNMEASURED);
}

const times = (count, second) => Array(count).fill(second);

test.each([
  ['good', { received: 98, lost: 2 }],
  ['good', { lost: -5 }],
  ['fair', { received: 97, lost: 3 }],
  ['poor', { received: 91, lost: 9 }],
  ['fair', { roundTrip: 0.4 }],
  ['poor', { roundTrip: 0.3, jitter: 0.1 }],
  ['poor', { sentLoss: 0.2 }],
  [null, { received: 0 }],
])('quality is %s with %j', (quality, second) => {
  expect(measure(second).quality).toBe(quality);
});

test('quality stays poor only after ten unbroken seconds', () => {
  const poor = { roundTrip: 1 };
  expect(measure(...times(10, poor)).staysPoor).toBe(false);
  expect(measure(...times(11, poor)).staysPoor).toBe(true);
  expect(measure(...times(11, poor), {}, poor).staysPoor).toBe(false);
});

test('a burst of loss is forgotten', () => {
  expect(measure({ lost: 200 }, ...times(5, {})).quality).toBe('good');
});

test('media flows only while the count of packets grows', () => {
  expect(measure({}).flowing).toBe(true);
  expect(measure({ received: 0 }).flowing).toBe(false);
});

test('a call is encrypted only once both ciphers are agreed', () => {
  expect(measure({}).encrypted).toBe(true);
  expect(measure({ transport: { ...SECURED, srtpCipher: undefined } }).encrypted).toBe(false);
  expect(measure({ transport: { ...SECURED, dtlsState: 'connecting' } }).encrypted).toBe(false);
});
