import type { UserSession } from '@src/auth/userSession';

/** Resolves when `isReached` holds, checking it again after each change to the local database. */
export function waitUntil(
  { database }: UserSession,
  isReached: () => Promise<boolean> | boolean,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = database.onChange.subscribe(() => void checkCondition().catch(reject));
    async function checkCondition() {
      if (!(await isReached())) return;
      unsubscribe();
      resolve();
    }
    checkCondition().catch(reject);
  });
}
