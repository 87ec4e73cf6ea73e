import {Store} from '../../../src/utils/Store';
import {decodeEscPos, readCommand, type Printout} from './decodeEscPos';

export type FakePrinterMode =
  | 'ready'
  /** Refuses connections. */
  | 'unreachable'
  /** Never completes a connect or a write. */
  | 'unresponsive'
  /** Takes `slowDelayMs` for the connect and for each write. */
  | 'slow'
  | 'outOfPaper'
  | 'runsOutOfPaperMidJob'
  | 'disconnectsMidJob';

export interface FakePrinterPeer {
  onData(bytes: Uint8Array): void;
  onDisconnect(): void;
}

export interface FakePrinterConnection {
  /** Rejects once the connection is closed. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

const STATUS_PAPER_PRESENT = 0x12;
const STATUS_PAPER_ABSENT = 0x72;
/** The offset in a job at which a mid-job fault occurs. */
const FAULT_OFFSET = 120;

/** A thermal printer, independent of the transport. It uses no Node API. */
export class FakePrinter {
  mode: FakePrinterMode = 'ready';
  /** Many low-cost printers ignore status requests. */
  answersStatusRequests = true;
  statusDelayMs = 0;
  slowDelayMs = 400;
  /** One printout for each connection that printed something, oldest first. */
  readonly printouts = new Store<Printout[]>([]);

  private disconnectCurrentPeer: (() => void) | null = null;

  get isConnected(): boolean {
    return this.disconnectCurrentPeer !== null;
  }

  /** Drops the open connection, as a printer does when it has been idle. */
  disconnectPeer(): void {
    this.disconnectCurrentPeer?.();
  }

  /** Like a real printer, it serves one connection at a time. */
  async acceptConnection(
    peer: FakePrinterPeer,
  ): Promise<FakePrinterConnection> {
    await this.simulateLatency();
    if (this.mode === 'unreachable' || this.isConnected) {
      throw new Error('Connection refused');
    }

    const receivedBytes: number[] = [];
    const printedBytes: number[] = [];
    let offset = 0;
    let isOpen = true;

    const closeConnection = () => {
      if (isOpen) {
        isOpen = false;
        this.disconnectCurrentPeer = null;
        this.recordPrintout(decodeEscPos(printedBytes));
      }
    };

    const executeReceivedCommands = () => {
      let command = readCommand(receivedBytes, offset);
      while (command && isOpen) {
        if (command.name === 'requestStatus') {
          this.sendStatus(peer);
        } else if (this.mode !== 'outOfPaper') {
          printedBytes.push(...command.bytes);
        }
        offset += command.bytes.length;
        if (offset >= FAULT_OFFSET) {
          this.triggerMidJobFault();
        }
        command = readCommand(receivedBytes, offset);
      }
    };

    this.disconnectCurrentPeer = () => {
      closeConnection();
      peer.onDisconnect();
    };

    return {
      writeBytes: async bytes => {
        await this.simulateLatency();
        if (!isOpen) {
          throw new Error('Write on a closed connection');
        }
        bytes.forEach(byte => receivedBytes.push(byte));
        executeReceivedCommands();
      },
      close: async () => closeConnection(),
    };
  }

  private async simulateLatency(): Promise<void> {
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, this.slowDelayMs));
    } else if (this.mode === 'unresponsive') {
      await new Promise(() => {});
    }
  }

  private sendStatus(peer: FakePrinterPeer): void {
    if (this.answersStatusRequests) {
      const hasPaper = this.mode !== 'outOfPaper';
      const reply = Uint8Array.of(
        hasPaper ? STATUS_PAPER_PRESENT : STATUS_PAPER_ABSENT,
      );
      setTimeout(() => peer.onData(reply), this.statusDelayMs);
    }
  }

  private triggerMidJobFault(): void {
    if (this.mode === 'disconnectsMidJob') {
      this.disconnectPeer();
    } else if (this.mode === 'runsOutOfPaperMidJob') {
      this.mode = 'outOfPaper';
    }
  }

  private recordPrintout(printout: Printout): void {
    if (printout.elements.length > 0) {
      this.printouts.setState([...this.printouts.getState(), printout]);
    }
  }
}
