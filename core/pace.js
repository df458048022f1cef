const SLICE_MS = 40;

/**
 * Gives the function that long work awaits between its steps. Once a slice of time has gone by,
 * it reports the progress that it was given and lets the screen draw.
 */
export function pacer(report) {
  let restedAt = Date.now();
  return async (progress) => {
    if (Date.now() - restedAt < SLICE_MS) return;
    report(progress);
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = Date.now();
  };
}
