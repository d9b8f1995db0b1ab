import type { IceServer, Signal } from '@hemstund/contract';
import { assess, readStatistics, UNMEASURED } from './statistics';
import type { SharedChoices } from './types';
import { type MediaStream, type MediaStreamTrack, RTCPeerConnection } from './webrtc';

const SHARED = ['muted', 'cameraOff', 'soundOnly'] as const;

export interface Outgoing {
  audio: MediaStreamTrack | null;
  video: MediaStreamTrack | null;
  choices: SharedChoices;
}

interface Listeners {
  onSignal(signal: Signal): void;
  /** The other side's media, or its word that the media is on, has arrived. */
  onHeard(): void;
}

/** One peer connection. It is negotiated once, with room for sound and picture, and tracks come and go freely. */
export class Link {
  stream: MediaStream | null = null;
  otherChoices: SharedChoices | null = null;
  health = UNMEASURED;

  private readonly connection;
  /** Choices travel beside the media, so the labels stay true while the server is away. */
  private readonly channel;
  private outgoing: Outgoing | null = null;
  private told: string | null = null;
  private closed = false;
  private turn = Promise.resolve();

  constructor(
    readonly linkId: string,
    iceServers: IceServer[],
    private readonly listeners: Listeners,
  ) {
    this.connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection.addEventListener('track', ({ streams }) => (this.stream = streams[0] ?? null));
    this.connection.addEventListener('icecandidate', (event) => {
      const candidate = event.candidate?.candidate;
      if (candidate) this.inTurn(() => listeners.onSignal({ kind: 'candidate', linkId, candidate }));
    });

    this.channel = this.connection.createDataChannel('choices', { negotiated: true, id: 0 });
    this.channel.addEventListener('open', () => this.tellChoices());
    this.channel.addEventListener('message', ({ data }) => this.hearChoices(String(data)));
  }

  offer(): void {
    this.inTurn(() => {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      return this.describe('offer');
    });
  }

  receive(signal: Exclude<Signal, { kind: 'ask' }>): void {
    this.inTurn(async () => {
      if (signal.kind === 'candidate') {
        // Everything is bundled on the first media section.
        return this.connection.addIceCandidate({
          candidate: signal.candidate,
          sdpMid: '0',
          sdpMLineIndex: 0,
        });
      }
      await this.connection.setRemoteDescription({ type: signal.kind, sdp: signal.sdp });
      if (signal.kind === 'answer') return;
      for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
      await this.describe('answer');
    });
  }

  /** Until this is called the link carries nothing. */
  send(outgoing: Outgoing): void {
    this.outgoing = outgoing;
    this.inTurn(() => this.attachTracks());
    this.tellChoices();
  }

  async measure(now: number): Promise<void> {
    const statistics = await readStatistics(this.connection);
    if (this.closed) return;
    this.health = assess(this.health, statistics, now);
    if (this.health.flowing) this.listeners.onHeard();
  }

  close(): void {
    this.closed = true;
    this.connection.close();
  }

  /**
   * Keeps candidates behind their descriptions, both ways. A step that fails leaves the link silent, and the
   * room replaces a silent link.
   */
  private inTurn(step: () => void | Promise<void>): void {
    this.turn = this.turn.then(() => (this.closed ? undefined : step())).catch(() => {});
  }

  private async describe(kind: 'offer' | 'answer'): Promise<void> {
    await Promise.all([this.attachTracks(), this.connection.setLocalDescription()]);
    // Lips are kept in step only within a named stream, and phones lack `setStreams` to name one.
    const sdp = this.connection.localDescription?.sdp.replaceAll('msid:- ', 'msid:call ');
    if (sdp && !this.closed) this.listeners.onSignal({ kind, linkId: this.linkId, sdp });
  }

  private async attachTracks(): Promise<void> {
    const { audio = null, video = null } = this.outgoing ?? {};
    await Promise.all(
      this.connection.getTransceivers().map(({ sender, receiver }) => {
        const track = receiver.track?.kind === 'audio' ? audio : video;
        return sender.track !== track && sender.replaceTrack(track);
      }),
    );
  }

  private tellChoices(): void {
    const choices = this.outgoing?.choices;
    if (!choices || this.closed || this.channel.readyState !== 'open') return;
    const text = JSON.stringify(SHARED.filter((name) => choices[name]));
    if (text !== this.told) this.channel.send(text);
    this.told = text;
  }

  private hearChoices(text: string): void {
    if (this.closed) return;
    this.otherChoices = {
      muted: text.includes('muted'),
      cameraOff: text.includes('cameraOff'),
      soundOnly: text.includes('soundOnly'),
    };
    this.listeners.onHeard();
  }
}
