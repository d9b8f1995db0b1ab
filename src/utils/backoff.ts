const FIRST_DELAY_MS = 500;

/** Doubles with each failure. The jitter keeps devices from all returning to a restarted server at once. */
export function backoffMs(failures: number, maxMs: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failures, maxMs) * (0.5 + Math.random() / 2);
}
