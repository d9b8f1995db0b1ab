import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { pass } from '../../../test/app/time';
import { Devices } from './devices';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
  },
}));

/** What is switched on: the microphone, or a camera by its facing. */
let inUse;

function openStream({ video }) {
  const name = video?.facingMode ?? 'microphone';
  const track = { enabled: true, stop() {}, addEventListener: (_, listener) => (track.unplug = listener) };
  inUse.push(name);
  return { getTracks: () => [track], release: () => inUse.splice(inUse.indexOf(name), 1) };
}

async function openDevices({ muted = false } = {}) {
  const devices = new Devices(() => {});
  devices.want(muted, 'user');
  await pass();
  return devices;
}

beforeEach(() => {
  inUse = [];
  jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('denied');
  for (const permission of Object.values(Camera)) permission.mockReset().mockResolvedValue({ granted: true });
  mediaDevices.getUserMedia.mockReset().mockImplementation(async (wanted) => openStream(wanted));
});

test('a denied camera costs no sound, and opens without a new question once it is allowed', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const devices = await openDevices();
  expect([devices.microphone.result, devices.camera.result]).toEqual(['ok', 'denied']);

  devices.check('look');
  await pass();
  expect(inUse).toEqual(['microphone', 'user']);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('Android asks for Bluetooth headsets, and a no costs nothing else', async () => {
  await openDevices();
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(inUse).toEqual(['microphone', 'user']);
});

test.each([
  ['NotAllowedError', 'denied'],
  ['NotFoundError', 'missing'],
  ['DOMException', 'missing'],
  ['NotReadableError', 'busy'],
])('%s means that the device is %s', async (name, result) => {
  mediaDevices.getUserMedia.mockRejectedValue({ name });
  expect((await openDevices()).camera).toEqual({ result, stream: null });
});

test('quick flips leave only the last camera open, and turning it off closes it', async () => {
  const devices = await openDevices();
  for (const facing of ['environment', 'user', 'environment']) devices.want(false, facing);
  await pass();
  expect(inUse).toEqual(['microphone', 'environment']);

  devices.want(false, null);
  expect(inUse).toEqual(['microphone']);
});

test('a camera that opens after the person has left is closed', async () => {
  let finishOpening;
  mediaDevices.getUserMedia.mockImplementation(async (wanted) => {
    if (wanted.video) await new Promise((resolve) => (finishOpening = resolve));
    return openStream(wanted);
  });
  const devices = await openDevices();
  devices.release();
  finishOpening();
  devices.check('ask');
  await pass();
  expect(inUse).toEqual([]);
});

test('the microphone that replaces an unplugged one is still muted', async () => {
  const devices = await openDevices({ muted: true });
  const headset = devices.track('microphone');
  headset.unplug();
  await pass();
  expect(devices.track('microphone')).not.toBe(headset);
  expect(devices.track('microphone').enabled).toBe(false);
});
