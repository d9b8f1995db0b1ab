import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import type { MediaRoom, RoomState } from '../services/mediaRoom/types';

/** Long enough for the next screen of the same visit to take over without reopening the camera. */
const HANDOVER_MS = 300;

export const MediaRoomContext = createContext<MediaRoom | null>(null);

export function useMediaRoom(): MediaRoom {
  const room = use(MediaRoomContext);
  if (!room) throw new Error('MediaRoomContext has no provider.');
  return room;
}

/** One field of the room's state. Select a field, not a new object: the microphone's level changes often. */
export function useRoomState<Value>(select: (state: RoomState) => Value): Value {
  const room = useMediaRoom();
  return useSyncExternalStore(room.subscribe, () => select(room.getState()));
}

let screensInRoom = 0;

/** Keeps the visit's room open while the screen is mounted, so that every way out releases the devices. */
export function useOpenRoom(visitId: string): MediaRoom {
  const room = useMediaRoom();

  useEffect(() => {
    screensInRoom += 1;
    room.open(visitId);
    return () => {
      screensInRoom -= 1;
      setTimeout(() => screensInRoom === 0 && room.close(), HANDOVER_MS);
    };
  }, [room, visitId]);

  return room;
}
