import type {BackgroundTasks} from '../../src/types/platform';

export class FakeBackgroundTasks implements BackgroundTasks {
  private task: (() => Promise<void>) | null = null;

  async schedulePeriodicTask(task: () => Promise<void>): Promise<boolean> {
    this.task = task;
    return true;
  }

  /** Simulates one background wake. */
  async runScheduledTask(): Promise<void> {
    await this.task?.();
  }
}
