import type { MediaStream } from './webrtc';

export type VideoStream = MediaStream;

export type DeviceKind = 'camera' | 'microphone';

/** `busy` means that the device is there but will not start, usually because another app has it. */
export type DeviceResult = 'checking' | 'ok' | 'denied' | 'missing' | 'busy';

export type RoomPhase =
  /** No device is open. */
  | 'closed'
  /** The devices are open, and nobody else knows. */
  | 'preview'
  /** Joined, and the specialist has not called yet. */
  | 'waiting'
  /** The call is on, and the other person has not joined. */
  | 'ringing'
  | 'connecting'
  | 'live'
  /** The media has stalled, and the room is retrying by itself. */
  | 'reconnecting'
  /** The retries ran out. Either side's `reconnect` starts them again. */
  | 'lost'
  /** The devices are released, and `endCause` says why. */
  | 'ended';

export type EndCause =
  | 'hung_up'
  | 'other_hung_up'
  | 'unanswered'
  | 'completed'
  | 'cancelled'
  /** The same person joined on another device. */
  | 'taken_over'
  /** The server would not let this person in, as when the visit is already over. */
  | 'refused';

export type Quality = 'good' | 'fair' | 'poor';

/** What the person chose. It outlives tracks, connections and a restart of the app. */
export interface Choices {
  muted: boolean;
  cameraOff: boolean;
  facing: 'user' | 'environment';
  /** No video goes either way while either side has chosen this. */
  soundOnly: boolean;
}

/** What the other side is told. `cameraOff` is also true when there is no working camera. */
export type SharedChoices = Omit<Choices, 'facing'>;

export interface Speaker {
  /** Phones have none, since they play whatever sound arrives. */
  play?(stream: MediaStream): void;
  close(): void;
}

export interface RoomState {
  visitId: string | null;
  phase: RoomPhase;
  endCause: EndCause | null;
  camera: DeviceResult;
  microphone: DeviceResult;
  /** From 0 to 1, several times a second before the call. */
  microphoneLevel: number;
  choices: Choices;
  other: SharedChoices;
  /** Null when there is no picture to show. The other's may come ahead of its first frame, while connecting. */
  localStream: VideoStream | null;
  remoteStream: VideoStream | null;
  /** Whether the connection's statistics show DTLS and SRTP ciphers in use. */
  encrypted: boolean;
  /** Null until it has been measured. */
  quality: Quality | null;
  /** The quality has been poor for long enough to offer sound only. */
  staysPoor: boolean;
}

/** One visit's camera, microphone and call. The room plays the other side's sound itself. */
export interface MediaRoom {
  getState(): RoomState;
  subscribe(listener: () => void): () => void;

  /** Opens the devices for a preview. Does nothing while this visit is open, and starts over once it has ended. */
  open(visitId: string): void;
  /** Tries again each device that is not working. The room also does so when the app returns to the front. */
  checkDevices(): void;
  /**
   * Agrees to the call: media flows once the specialist has called and both have joined.
   * It waits for the microphone's check, and lapses if that fails.
   */
  join(): void;
  reconnect(): void;
  hangUp(): void;
  /** Hangs up if need be, and releases the devices. */
  close(): void;

  /** Turning a device on opens it, also when it was denied or missing before. */
  choose(choices: Partial<Choices>): void;
  /** Sounds the ringtone until the returned function is called. */
  ring(): () => void;
}
