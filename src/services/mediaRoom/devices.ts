import { type Capture, capture } from './capture';
import type { Choices, DeviceKind, DeviceResult } from './types';
import { type MediaStreamTrack, releaseStream } from './webrtc';

/** The largest picture that WebRTC sends at once. A larger one starts later, and shrunk to less than this. */
const PICTURE = { width: 640, height: 480 };
const KINDS = ['microphone', 'camera'] as const;

/** The open camera and microphone of one stay in a room. Nothing else opens or releases them. */
export class Devices {
  microphone: Capture = { result: 'checking', stream: null };
  camera: Capture = { result: 'checking', stream: null };

  /** Undefined until the person's choices are known, and again once released. A null `facing` is no camera. */
  private wanted?: { muted: boolean; facing: Choices['facing'] | null };
  /** Android shows one permission dialog at a time. */
  private turn = Promise.resolve();

  constructor(private readonly onChange: () => void) {}

  track(device: DeviceKind): MediaStreamTrack | null {
    return this[device].stream?.getTracks()[0] ?? null;
  }

  want(muted: boolean, facing: Choices['facing'] | null): void {
    const before = this.wanted;
    this.wanted = { muted, facing };
    this.applyMute();
    if (!before) this.queue('microphone', 'ask');
    if (facing === before?.facing) return;
    // A camera that is off is really closed, and a phone opens only one of its cameras at a time.
    this.shut('camera', !facing && this.camera.result === 'checking' ? 'ok' : this.camera.result);
    this.queue('camera', 'ask');
  }

  /** Opens whatever is wanted and not working. */
  check(how: 'ask' | 'look'): void {
    for (const device of KINDS) this.queue(device, how);
  }

  release(): void {
    this.wanted = undefined;
    for (const device of KINDS) this.shut(device, this[device].result);
  }

  private queue(device: DeviceKind, how: 'ask' | 'look'): void {
    this.turn = this.turn.then(() => this.open(device, how));
  }

  private constraints(device: DeviceKind) {
    if (!this.wanted) return null;
    if (device === 'microphone') return { audio: true };
    return this.wanted.facing && { video: { ...PICTURE, facingMode: this.wanted.facing } };
  }

  private async open(device: DeviceKind, how: 'ask' | 'look'): Promise<void> {
    const asked = this.constraints(device);
    if (!asked || this[device].stream) return;
    const opened = await capture(device, asked, how);

    // The person may have left, or changed their mind, while the device was opening.
    const wanted = this.constraints(device);
    if (!wanted || wanted.video?.facingMode !== asked.video?.facingMode) {
      if (opened.stream) releaseStream(opened.stream);
      return;
    }
    this[device] = opened;
    this.applyMute();
    this.track(device)?.addEventListener('ended', () => this.lose(device));
    this.onChange();
  }

  /** When a headset is unplugged the built-in microphone takes over. Another camera never opens unasked. */
  private lose(device: DeviceKind): void {
    this.shut(device, device === 'microphone' ? 'checking' : 'missing');
    if (device === 'microphone') this.queue(device, 'look');
    this.onChange();
  }

  private shut(device: DeviceKind, result: DeviceResult): void {
    const { stream } = this[device];
    if (stream) releaseStream(stream);
    this[device] = { result, stream: null };
  }

  private applyMute(): void {
    const track = this.track('microphone');
    if (track) track.enabled = !this.wanted?.muted;
  }
}
