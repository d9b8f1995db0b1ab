import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '../services/foreground';

export const useIsInFront = () => useSyncExternalStore(onFrontChange, isInFront);
