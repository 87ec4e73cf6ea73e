import {Emitter} from '../../utils/Emitter';
import {decodePaperStatus, type PaperStatus} from './escPosCommands';
import type {ConnectionHandlers} from './printerConnection';

export type PrinterStatus = PaperStatus | 'disconnected' | 'unknown';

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

  /** Consumes the latest status reply, waiting up to `timeoutMs` for one. */
  async readStatus(timeoutMs: number): Promise<PrinterStatus> {
    if (!this.unreadStatus && !this.isDisconnected) {
      await this.waitForChange(timeoutMs);
    }
    const status = this.unreadStatus;
    this.unreadStatus = null;
    return status ?? (this.isDisconnected ? 'disconnected' : 'unknown');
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
