/** Moves Jest's clock forward, and lets what falls due finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
