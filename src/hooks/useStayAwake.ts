import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { onReturnToFront } from '../services/foreground';
import type { RoomPhase } from '../services/mediaRoom/types';
import { stopAll } from '../utils/stopAll';

// A browser may refuse, as on a low battery. The screen then dims as usual.
const allowRefusal = () => undefined;

/**
 * Keeps the screen lit through a meeting. A browser lets go when the page is hidden, and a phone when a
 * call's sound is shut off, so it takes hold anew on each return and in each phase.
 */
export function useStayAwake(phase: RoomPhase): void {
  useEffect(() => {
    const tag = `meeting ${phase}`;
    const hold = () => void activateKeepAwakeAsync(tag).catch(allowRefusal);
    hold();
    return stopAll(onReturnToFront(hold), () => void deactivateKeepAwake(tag).catch(allowRefusal));
  }, [phase]);
}
