import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { onReturnToFront } from '../services/foreground';
import { stopAll } from '../utils/stopAll';

// A browser may refuse, as on a low battery. The screen then dims as usual.
const allowRefusal = () => undefined;

/** Keeps the screen lit. A browser lets go whenever the page is hidden, so it asks again on each return. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const hold = () => void activateKeepAwakeAsync(tag).catch(allowRefusal);
    hold();
    return stopAll(onReturnToFront(hold), () => void deactivateKeepAwake(tag).catch(allowRefusal));
  }, [tag]);
}
