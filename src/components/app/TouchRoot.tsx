import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** The root of all gestures. It tells of every touch inside it, without taking any. */
export function TouchRoot({ onTouch, children }: PropsWithChildren<{ onTouch: () => void }>) {
  return <GestureHandlerRootView onTouchStart={onTouch}>{children}</GestureHandlerRootView>;
}
