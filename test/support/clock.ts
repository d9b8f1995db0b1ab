/** A Monday, 09:00 in Stockholm. */
const TEST_START = '2027-02-01T08:00:00Z';

/** Stands still unless it is `running`; either way, tests move it forward instead of sleeping. */
export function createTestClock({ start = TEST_START, running = false }) {
  const elapsedMs = () => (running ? Math.round(performance.now()) : 0);
  let offsetMs = new Date(start).getTime() - elapsedMs();
  const now = () => new Date(offsetMs + elapsedMs());
  return {
    now,
    in: (ms: number) => new Date(now().getTime() + ms),
    advance(ms: number) {
      offsetMs += ms;
    },
  };
}
