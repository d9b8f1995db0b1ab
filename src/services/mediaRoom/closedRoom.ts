import type { RoomState } from './types';

export const CLOSED_ROOM: RoomState = {
  visitId: null,
  phase: 'closed',
  endCause: null,
  camera: 'checking',
  microphone: 'checking',
  microphoneLevel: 0,
  choices: { muted: false, cameraOff: false, facing: 'user', soundOnly: false },
  other: { muted: false, cameraOff: false, soundOnly: false },
  localStream: null,
  remoteStream: null,
  encrypted: false,
  quality: null,
  staysPoor: false,
};
