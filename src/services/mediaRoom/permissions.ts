import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DeviceKind } from './types';

const ANDROID_12 = 31;

const PERMISSIONS = {
  camera: { ask: Camera.requestCameraPermissionsAsync, look: Camera.getCameraPermissionsAsync },
  microphone: { ask: Camera.requestMicrophonePermissionsAsync, look: Camera.getMicrophonePermissionsAsync },
};

export async function isRefused(device: DeviceKind, how: 'ask' | 'look'): Promise<boolean> {
  const { granted } = await PERMISSIONS[device][how]();
  if (granted && device === 'microphone' && how === 'ask') await askForHeadsets();
  return !granted;
}

/** Without this permission the call goes to the loudspeaker although a Bluetooth headset is on. */
async function askForHeadsets(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
}
