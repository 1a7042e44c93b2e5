/** Every screen test starts on this Tuesday morning, so none depends on the day or hour of the run. */
const START_INSTANT = '2027-01-12T10:00:00Z';

/** Sets `Date` to `START_INSTANT` and lets it run. Timers stay real. */
function resetClock(): void {
  jest.useFakeTimers({
    now: new Date(START_INSTANT),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

// The first call serves the constants that a test file computes as it loads.
resetClock();
beforeEach(resetClock);
afterAll(() => jest.useRealTimers());
