/** Joins several clean-up functions into one. */
export const stopAll =
  (...stops: (() => void)[]) =>
  () =>
    stops.forEach((stop) => stop());
