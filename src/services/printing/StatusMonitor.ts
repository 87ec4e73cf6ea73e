import {Emitter} from '../../utils/Emitter';
import {PrintError} from './PrintError';
import {decodePaperStatus, type PaperStatus} from './escPosCommands';
import type {ConnectionHandlers} from './printerConnection';

/** Collects what a printer reports during one connection. */
export class StatusMonitor {
  private readonly changes = new Emitter();
  private unreadStatus: PaperStatus | null = null;
  private isDisconnected = false;

  readonly handlers: ConnectionHandlers = {
    onData: bytes => {
      const status = decodePaperStatus(bytes);
      if (status) {
        this.unreadStatus = status;
        this.changes.emit();
      }
    },
    onDisconnect: () => {
      this.isDisconnected = true;
      this.changes.emit();
    },
  };

  /**
   * Consumes a status reply, waiting up to `timeoutMs`, and returns whether there was one.
   * Throws a `PrintError` if the printer is out of paper or has disconnected without replying.
   */
  async verifyStatus(timeoutMs: number): Promise<boolean> {
    if (!this.unreadStatus && !this.isDisconnected) {
      await this.waitForChange(timeoutMs);
    }
    const status = this.unreadStatus;
    this.unreadStatus = null;
    if (status === 'paperAbsent') {
      throw new PrintError('outOfPaper');
    }
    if (status === null && this.isDisconnected) {
      throw new PrintError('unreachable');
    }
    return status !== null;
  }

  private waitForChange(timeoutMs: number): Promise<void> {
    return new Promise(resolve => {
      const stopWaiting = () => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.changes.subscribe(stopWaiting);
    });
  }
}
