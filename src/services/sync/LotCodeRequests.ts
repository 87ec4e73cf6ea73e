const LOT_CODE_TIMEOUT_MS = 2000;

/**
 * The new lots whose code is not on a sack yet. Only while a lot is awaited may a push ask the
 * server to replace its suffixed code with a plain one.
 */
export class LotCodeRequests {
  private readonly resolversByLotId = new Map<string, () => void>();

  /** Resolves when the lot is pushed, `syncRun` ends or the timeout passes, whichever is first. */
  async waitForCode(lotId: string, syncRun: Promise<unknown>): Promise<void> {
    const settled = new Promise<void>(resolve =>
      this.resolversByLotId.set(lotId, resolve),
    );
    const timer = setTimeout(
      () => this.settleRequest(lotId),
      LOT_CODE_TIMEOUT_MS,
    );
    await Promise.race([settled, syncRun]);
    clearTimeout(timer);
    this.resolversByLotId.delete(lotId);
  }

  isAwaited(lotId: string): boolean {
    return this.resolversByLotId.has(lotId);
  }

  settleRequest(lotId: string): void {
    this.resolversByLotId.get(lotId)?.();
  }
}
