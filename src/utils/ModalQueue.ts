type Task = () => void;

/**
 * iOS silently refuses to present a modal, a picker or a share sheet while a sibling modal is
 * open or closing. Siblings therefore take turns: a task runs when it reaches the head of the
 * queue, and the next one runs when it is removed.
 */
export class ModalQueue {
  private tasks: Task[] = [];

  includes(task: Task): boolean {
    return this.tasks.includes(task);
  }

  add(task: Task): void {
    this.tasks.push(task);
    if (this.tasks.length === 1) {
      task();
    }
  }

  remove(task: Task): void {
    const wasHead = this.tasks[0] === task;
    this.tasks = this.tasks.filter(queuedTask => queuedTask !== task);
    if (wasHead) {
      this.tasks[0]?.();
    }
  }

  /** Runs `action` once every modal that is now in the queue has been dismissed. */
  runAfterDismissal(action: () => void): void {
    const task = () => {
      this.remove(task);
      action();
    };
    this.add(task);
  }
}
