import { deviceStorage } from '../services/storage/deviceStorage';
import { createSaved } from './createSaved';

const TOLERANCE_MS = 250;

/** How far the server's clock is ahead of the device's. It is kept for a start without a connection. */
export const useServerClock = createSaved('serverClock', deviceStorage, { aheadMs: 0 });

/** The server's time when `performance.now()` was zero. That stopwatch ignores changes to the device's clock. */
let originMs: number | null = null;

export function serverNow(): Date {
  if (originMs === null) return new Date(Date.now() + useServerClock.getState().aheadMs);
  return new Date(originMs + performance.now());
}

/** The server read its clock at some point of the round trip, so a slow reply does not set ours back. */
export function learnServerTime(statedMs: number, roundTripMs: number): void {
  const leadMs = serverNow().getTime() - statedMs;
  if (originMs !== null && leadMs > -TOLERANCE_MS && leadMs < roundTripMs + TOLERANCE_MS) return;
  originMs = statedMs - performance.now();
  useServerClock.setState({ aheadMs: statedMs - Date.now() });
}

/** The stopwatch stands still while the device sleeps, so its clock has to do until the next reply. */
export function distrustStopwatch(): void {
  originMs = null;
}
