import { stopAll } from '../../utils/stopAll';
import { isInFront, onFrontChange, onReturnToFront } from '../foreground';
import { socket } from '../socket';
import { holdsDevices, isOnCall } from './callMachine';
import { CLOSED_ROOM } from './closedRoom';
import { Devices } from './devices';
import { watchLevel } from './levelMeter';
import { loadChoices, saveChoices } from './savedChoices';
import { Seat } from './seat';
import { openSpeaker } from './sound';
import { UNMEASURED } from './statistics';
import type { Choices, RoomState, Speaker } from './types';
import { FILMS_IN_BACKGROUND, type MediaStreamTrack } from './webrtc';

const TICK_MS = 500;

/** One stay in a visit's room, from preview to the end. After any change it brings every part into line. */
export class Stay {
  readonly seat;
  readonly devices = new Devices(() => this.update());

  private chosen: Partial<Choices> = {};
  private choicesLoaded = false;
  private other = CLOSED_ROOM.other;
  private wantsToJoin = false;
  private speaker: Speaker | null = null;
  private meter: { track: MediaStreamTrack; stop(): void } | null = null;
  private stopListening: (() => void) | null;

  constructor(
    private readonly visitId: string,
    private readonly show: (state: Partial<RoomState>) => void,
  ) {
    this.seat = new Seat(visitId, () => this.update());
    this.stopListening = this.listen();
    void loadChoices(visitId).then((saved) => {
      this.chosen = { ...saved, ...this.chosen };
      this.choicesLoaded = true;
      this.update();
    });
  }

  join(): void {
    this.wantsToJoin = true;
    this.update();
  }

  choose(change: Partial<Choices>): void {
    this.chosen = { ...this.chosen, ...change };
    saveChoices(this.visitId, this.chosen);
    this.update();
    if (change.cameraOff === false || change.muted === false) this.devices.check('look');
  }

  private listen(): () => void {
    const timer = setInterval(() => {
      this.updateMeter();
      void this.seat.tick();
    }, TICK_MS);
    return stopAll(
      () => clearInterval(timer),
      socket.subscribe((event) => this.seat.hear(event)),
      socket.hurry(),
      onFrontChange(() => this.update()),
      // Only look: on Android, asking sends the app to the background and back, which would ask again forever.
      onReturnToFront(() => this.devices.check('look')),
    );
  }

  private update(): void {
    if (!this.stopListening) return;
    const { phase } = this.seat.call;
    const microphone = this.devices.microphone.result;
    if (this.wantsToJoin && microphone !== 'checking') {
      this.wantsToJoin = false;
      if (microphone === 'ok') return this.seat.dispatch({ type: 'join' });
    }

    const choices = { ...CLOSED_ROOM.choices, ...this.chosen };
    this.other = this.seat.link?.otherChoices ?? this.other;
    // The other side's sound only turns this camera off, and only its owner turns it on again.
    if (this.other.soundOnly && !choices.cameraOff) return this.choose({ cameraOff: true });
    if (!holdsDevices(phase)) {
      this.stopListening();
      this.stopListening = null;
      this.devices.release();
    } else if (this.choicesLoaded) {
      const filming = !choices.cameraOff && !choices.soundOnly;
      this.devices.want(choices.muted, filming ? choices.facing : null);
    }
    if (isOnCall(phase)) this.sendMedia(choices);
    this.updateSpeaker(isOnCall(phase));
    if (this.meter?.track !== this.devices.track('microphone')) this.stopMeter();
    this.show(this.describe(choices));
  }

  private sendMedia({ muted, soundOnly }: Choices): void {
    const audio = this.devices.track('microphone');
    const video = FILMS_IN_BACKGROUND || isInFront() ? this.devices.track('camera') : null;
    this.seat.link?.send({ audio, video, choices: { muted: muted || !audio, cameraOff: !video, soundOnly } });
  }

  private updateSpeaker(onCall: boolean): void {
    if (!onCall) this.speaker?.close();
    this.speaker = onCall ? (this.speaker ?? openSpeaker()) : null;
    if (this.seat.link?.stream) this.speaker?.play?.(this.seat.link.stream);
  }

  /** The meter is slow to start and to stop, so it does neither while a call is connecting. */
  private updateMeter(): void {
    const track = this.devices.track('microphone');
    if (this.seat.link?.health.quality) this.stopMeter();
    if (this.meter || !track || isOnCall(this.seat.call.phase)) return;
    this.meter = { track, stop: watchLevel(track, (microphoneLevel) => this.show({ microphoneLevel })) };
  }

  private stopMeter(): void {
    if (!this.meter) return;
    this.meter.stop();
    this.meter = null;
    this.show({ microphoneLevel: 0 });
  }

  private describe(choices: Choices): Partial<RoomState> {
    const { phase, endCause } = this.seat.call;
    // A view that is in place while the call connects shows the very first frame.
    const link = phase === 'live' || phase === 'connecting' ? this.seat.link : null;
    const { encrypted, quality, staysPoor } = link?.health ?? UNMEASURED;
    const soundOnly = choices.soundOnly || this.other.soundOnly;
    return {
      phase,
      endCause,
      choices,
      other: this.other,
      camera: this.devices.camera.result,
      microphone: this.devices.microphone.result,
      localStream: this.devices.camera.stream,
      remoteStream: link && !this.other.cameraOff && !soundOnly ? link.stream : null,
      encrypted,
      quality,
      staysPoor: staysPoor && !soundOnly,
    };
  }
}
