import type { Speaker } from './types';

const CHIME_HZ = [659, 523];
const NOTE_SECONDS = 0.4;
const CHIME_EVERY_MS = 2000;

export function openSpeaker(): Speaker {
  const audio = new Audio();
  audio.autoplay = true;
  document.body.append(audio);
  let playing: MediaStream | null = null;
  return {
    play(stream) {
      // The sound alone, or playback would wait for a picture that may never come.
      if (stream !== playing) audio.srcObject = new MediaStream(stream.getAudioTracks());
      playing = stream;
    },
    close() {
      audio.srcObject = null;
      audio.remove();
    },
  };
}

export const startRinging: (microphoneIsOpen: boolean) => () => void = () => {
  const context = new AudioContext();
  chime(context);
  const timer = setInterval(chime, CHIME_EVERY_MS, context);
  return () => {
    clearInterval(timer);
    void context.close();
  };
};

function chime(context: AudioContext): void {
  CHIME_HZ.forEach((frequency, index) => {
    const start = context.currentTime + index * NOTE_SECONDS;
    const end = start + 2 * NOTE_SECONDS;
    const note = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context);
    volume.gain.setValueAtTime(0.2, start).exponentialRampToValueAtTime(0.001, end);
    note.connect(volume).connect(context.destination);
    note.start(start);
    note.stop(end);
  });
}
