const PAUSE_MS = 300;
const LONGEST_WAIT_MS = 2_000;

/** Runs work that can wait: after a pause, once nothing is being drawn. Returns how to call it off. */
export function whenIdle(work: () => void): () => void {
  let request: number | undefined;
  const timer = setTimeout(() => {
    request = requestIdleCallback(work, { timeout: LONGEST_WAIT_MS });
  }, PAUSE_MS);
  return () => {
    clearTimeout(timer);
    if (request !== undefined) cancelIdleCallback(request);
  };
}
