import type {BackgroundTasks} from '../../src/types/platform';

export class FakeBackgroundTasks implements BackgroundTasks {
  /** False when the user has turned background refresh off. */
  isAllowed = true;

  private task: (() => Promise<void>) | null = null;

  async schedulePeriodicTask(task: () => Promise<void>): Promise<boolean> {
    this.task = this.isAllowed ? task : null;
    return this.isAllowed;
  }

  /** Simulates one background wake. */
  async runScheduledTask(): Promise<void> {
    await this.task?.();
  }
}
