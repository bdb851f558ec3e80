import { createStore, type StoreApi } from 'zustand';

const LOCK_NAME = 'gable.dev.sqlite';

interface DatabaseLockState {
  isHeldByOtherTab: boolean;
  /** Resolves once this tab holds the lock, which it then keeps until it unloads. */
  acquireLock(): Promise<void>;
}

export type DatabaseLock = StoreApi<DatabaseLockState>;

/** expo-sqlite's worker opens its files exclusively, so only one tab can use it. */
export function createDatabaseLock(): DatabaseLock {
  let acquisition: Promise<void> | undefined;

  return createStore((setState) => {
    async function waitForLock(): Promise<void> {
      const { held = [] } = await navigator.locks.query();
      setState({ isHeldByOtherTab: held.some(({ name }) => name === LOCK_NAME) });
      await new Promise<void>((resolve) => {
        void navigator.locks.request(LOCK_NAME, () => {
          resolve();
          return new Promise(() => {});
        });
      });
      setState({ isHeldByOtherTab: false });
    }

    return { isHeldByOtherTab: false, acquireLock: () => (acquisition ??= waitForLock()) };
  });
}
