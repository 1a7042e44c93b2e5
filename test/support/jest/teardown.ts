const callbacks: (() => Promise<void>)[] = [];

/** Runs `callback` after the current test. */
export function registerTeardown(callback: () => Promise<void>): void {
  callbacks.push(callback);
}

// A setup file loads this module: imports are lazy, and a hook cannot be added from inside a test.
afterEach(async () => {
  for (const callback of callbacks.splice(0)) await callback();
});
