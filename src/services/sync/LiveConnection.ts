import type {Network, WebSocketConnection} from '../../types/platform';
import type {Session} from '../../types/session';

/** The WebSocket on which the server signals that there is something to pull. */
export class LiveConnection {
  private readonly network: Network;
  private readonly session: Session;
  private readonly onSignal: () => void;
  private socket: WebSocketConnection | null = null;

  constructor(network: Network, session: Session, onSignal: () => void) {
    this.network = network;
    this.session = session;
    this.onSignal = onSignal;
  }

  /** Does nothing if the socket is open or opening. */
  open(): void {
    if (this.socket) {
      return;
    }
    const {serverUrl, token} = this.session;
    let hasReceivedSignal = false;
    const socket = this.network.openWebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/sync/live`,
      {
        // The token goes in a message, because proxies log URLs.
        onOpen: () => socket.send(JSON.stringify({token})),
        onMessage: () => {
          hasReceivedSignal = true;
          this.onSignal();
        },
        onClose: () => {
          if (this.socket !== socket) {
            return;
          }
          this.socket = null;
          // The server closes a working socket when its session ends; a sync finds out why.
          if (hasReceivedSignal) {
            this.onSignal();
          }
        },
      },
    );
    this.socket = socket;
  }

  close(): void {
    const {socket} = this;
    this.socket = null;
    socket?.close();
  }
}
