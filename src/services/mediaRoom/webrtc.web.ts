export const { mediaDevices } = navigator;
export const { RTCPeerConnection } = globalThis;

export type MediaStream = globalThis.MediaStream;
export type MediaStreamTrack = globalThis.MediaStreamTrack;

export const FILMS_IN_BACKGROUND = true;

export function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
