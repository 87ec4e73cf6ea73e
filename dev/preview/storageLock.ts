const MESSAGE_DELAY_MS = 1000;

/** Waits until no other tab runs the app, because two tabs would overwrite each other's database. */
export function acquireStorageLock(
  messageContainer: HTMLElement,
): Promise<void> {
  const messageTimer = setTimeout(() => {
    messageContainer.textContent =
      'Elakka is open in another tab. Close that tab, or use a private window as a second phone.';
  }, MESSAGE_DELAY_MS);
  return new Promise(resolve => {
    void navigator.locks.request('storage', () => {
      clearTimeout(messageTimer);
      resolve();
      // The lock is held until the page unloads.
      return new Promise(() => {});
    });
  });
}
