import type { SocketProtocol } from '@/generated';
import { calculateBackoffDelay } from '@/lib/backoff';

export type ServerEvent = SocketProtocol['serverEvent'];

export const PING_INTERVAL_MS = 10_000;
export const PONG_TIMEOUT_MS = 5000;
export const HANDSHAKE_TIMEOUT_MS = 10_000;

const UNAUTHORIZED_CLOSE_CODE = 4401;

type ConnectionOptions = {
  url: string;
  token: string;
  getMarketIds: () => string[];
  onEvent: (event: ServerEvent) => void;
  onConnectedChange: (isConnected: boolean) => void;
  /** Called when an authenticated socket drops, but not for a failed attempt or for `close`. */
  onConnectionLost: () => void;
  onUnauthorized: () => void;
};

/** Keeps one authenticated, subscribed socket open, reconnecting until `close` is called. */
export class SocketConnection {
  private socket?: WebSocket;
  private isAuthenticated = false;
  private subscribedMarketIds?: string;
  private failureCount = 0;
  private pingTimer?: ReturnType<typeof setInterval>;
  private responseTimer?: ReturnType<typeof setTimeout>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ConnectionOptions) {}

  open(): void {
    const socket = new WebSocket(this.options.url);
    socket.onopen = () => this.send({ type: 'auth', token: this.options.token });
    socket.onmessage = (message) => this.handleEvent(JSON.parse(message.data));
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) this.options.onUnauthorized();
    };
    this.socket = socket;
    this.startResponseTimer(HANDSHAKE_TIMEOUT_MS);
  }

  close(): void {
    clearInterval(this.pingTimer);
    clearTimeout(this.responseTimer);
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isAuthenticated = false;
    this.subscribedMarketIds = undefined;
    this.options.onConnectedChange(false);
  }

  /** Sends the result of `getMarketIds` unless the server already has it. */
  updateSubscription(): void {
    const marketIds = this.options.getMarketIds();
    if (!this.isAuthenticated || marketIds.join() === this.subscribedMarketIds) return;
    this.subscribedMarketIds = marketIds.join();
    this.send({ type: 'subscribe', marketIds });
  }

  private send(message: SocketProtocol['clientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleEvent(event: ServerEvent): void {
    clearTimeout(this.responseTimer);
    if (event.type === 'ready') {
      this.isAuthenticated = true;
      this.pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
      this.updateSubscription();
    } else if (event.type === 'subscribed') {
      this.options.onConnectedChange(true);
    } else if (event.type === 'pong') {
      // Only a socket that survived a heartbeat resets the backoff, so a flapping one slows down.
      this.failureCount = 0;
    }
    this.options.onEvent(event);
  }

  private sendPing(): void {
    this.send({ type: 'ping' });
    this.startResponseTimer(PONG_TIMEOUT_MS);
  }

  // A dead connection can take minutes to report `close`, so a missing response counts as one.
  private startResponseTimer(timeoutMs: number): void {
    this.responseTimer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    if (this.isAuthenticated) this.options.onConnectionLost();
    this.close();
    this.reconnectTimer = setTimeout(() => this.open(), calculateBackoffDelay(this.failureCount));
    this.failureCount += 1;
  }
}
