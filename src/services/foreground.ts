import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState === 'active';

export function onFrontChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onReturnToFront = (listener: () => void) => onFrontChange(() => isInFront() && listener());
