/**
 * Wraps `runTask` so that only one run is in progress. Calls made during a run share one further
 * run, so each caller's promise covers a run that began after its call.
 */
export function createSingleFlight(runTask: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  let nextRun: Promise<void> | undefined;

  function requestRun(): Promise<void> {
    if (!currentRun) {
      currentRun = runTask().finally(() => (currentRun = undefined));
      return currentRun;
    }
    const startNextRun = () => {
      nextRun = undefined;
      return requestRun();
    };
    nextRun ??= currentRun.then(startNextRun, startNextRun);
    return nextRun;
  }
  return requestRun;
}
