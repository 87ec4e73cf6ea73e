/** Runs a task one execution at a time. Requests made during an execution share the next one. */
export class CoalescingRunner<Result> {
  private readonly task: () => Promise<Result>;
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<Result> | null = null;

  constructor(task: () => Promise<Result>) {
    this.task = task;
  }

  /** Resolves with the result of an execution that starts after this call. */
  requestRun(): Promise<Result> {
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = null;
        return this.task();
      });
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastRun;
  }
}
