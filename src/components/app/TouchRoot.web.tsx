import { useEffect, type PropsWithChildren } from 'react';

const TOUCHES = ['pointerdown', 'keydown', 'wheel', 'click', 'input'];

/** A browser needs no gesture library, and there the keyboard and the mouse wheel are touches too. */
export function TouchRoot({ onTouch, children }: PropsWithChildren<{ onTouch: () => void }>) {
  useEffect(() => {
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    TOUCHES.forEach((type) => document.addEventListener(type, onTouch, options));
    return () => watching.abort();
  }, [onTouch]);

  return children;
}
