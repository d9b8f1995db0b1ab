import { readStatistics } from './statistics';
import { type MediaStreamTrack, RTCPeerConnection } from './webrtc';

const READ_EVERY_MS = 120;
const SILENCE_DB = -55;

type Connection = InstanceType<typeof RTCPeerConnection>;
type Description = { type: 'offer' | 'answer'; sdp: string };

/**
 * Reports a microphone's loudness until the returned function is called. Phones have no Web Audio, and
 * record only while a connection is sending, so the sound goes to a silent connection inside this device.
 */
export function watchLevel(microphone: MediaStreamTrack, onLevel: (level: number) => void): () => void {
  const sender = new RTCPeerConnection();
  const receiver = new RTCPeerConnection();
  sender.addTrack(microphone);
  receiver.addEventListener('track', ({ track }) => {
    if (track) track.enabled = false;
  });
  // Stopping half-way makes the remaining steps fail, and a meter that never moves harms nothing.
  connect(sender, receiver).catch(() => {});

  let watching = true;
  const timer = setInterval(async () => {
    const source = (await readStatistics(sender)).find(({ type }) => type === 'media-source');
    if (watching) onLevel(loudness(source?.audioLevel ?? 0));
  }, READ_EVERY_MS);

  return () => {
    watching = false;
    clearInterval(timer);
    sender.close();
    receiver.close();
  };
}

async function connect(sender: Connection, receiver: Connection): Promise<void> {
  const offer = (await sender.createOffer()) as Description;
  await sender.setLocalDescription(offer);
  await receiver.setRemoteDescription(offer);
  const answer = (await receiver.createAnswer()) as Description;
  await sender.setRemoteDescription(answer);
  // One side's candidates are enough: the other learns the address from the first packet.
  receiver.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) sender.addIceCandidate(candidate).catch(() => {});
  });
  await receiver.setLocalDescription(answer);
}

/** The statistic is linear, and ears are not. */
function loudness(audioLevel: number): number {
  return Math.max(0, 1 - (20 * Math.log10(audioLevel)) / SILENCE_DB);
}
