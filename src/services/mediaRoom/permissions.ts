import { Camera } from 'expo-camera';
import type { DeviceKind } from './types';

const PERMISSIONS = {
  camera: { ask: Camera.requestCameraPermissionsAsync, look: Camera.getCameraPermissionsAsync },
  microphone: { ask: Camera.requestMicrophonePermissionsAsync, look: Camera.getMicrophonePermissionsAsync },
};

export async function isRefused(device: DeviceKind, how: 'ask' | 'look'): Promise<boolean> {
  const { granted } = await PERMISSIONS[device][how]();
  return !granted;
}
