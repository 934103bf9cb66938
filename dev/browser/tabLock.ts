// Kept so that a fast refresh does not wait for the lock that its own tab holds.
let acquisition: Promise<void> | undefined;

/** Resolves once this tab is the only writer, and holds the lock until the tab closes. */
export function acquireTabLock(lockName: string, onBlocked: () => void): Promise<void> {
  acquisition ??= new Promise((resolve) => {
    function holdLock(): Promise<never> {
      resolve();
      return new Promise(() => undefined);
    }

    void navigator.locks.request(lockName, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      onBlocked();
      return navigator.locks.request(lockName, holdLock);
    });
  });
  return acquisition;
}
