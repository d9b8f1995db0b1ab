import type { MediaStream } from 'react-native-webrtc';

export {
  mediaDevices,
  type MediaStream,
  type MediaStreamTrack,
  RTCPeerConnection,
} from 'react-native-webrtc';

export const FILMS_IN_BACKGROUND = false;

/** On a phone `stop` only disables a track. `release` frees the device. */
export function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  stream.release();
}
