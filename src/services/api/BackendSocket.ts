import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { action, makeObservable, observableRef } from 'mobx';
import { io } from 'socket.io-client';
import { SECOND_MS } from '../../utils/durations';
import { REQUEST_TIMEOUT_MS } from '../http/HttpClient';
import { Timer } from '../time/Timer';
import { BackendError } from './BackendError';
import type {
  ApiSchemas,
  ClientEvents,
  ClientPayloads,
  ServerEvents,
} from './apiTypes';
import type { BackendErrorCode } from './BackendError';
import type { BackendSession } from '../../types/user';
import type { AppServices } from '../platform/AppServices';
import type { Socket } from 'socket.io-client';

const OUTAGE_ATTEMPT_COUNT = 3;
/** Each outage opens companion sockets, so brief recoveries must not end one. */
const STABLE_CONNECTION_MS = 30 * SECOND_MS;

type BackendStatus = 'connecting' | 'connected' | 'unreachable' | 'rejected';

/**
 * Keeps a Socket.IO connection open. Socket.IO's own reconnection and timeouts
 * use JavaScript timers, which stop in the Android background.
 */
export class BackendSocket {
  status: BackendStatus = 'connecting';
  failedAttemptCount = 0;
  /** Set after repeated failures, until a connection has proved stable. */
  hasOutage = false;
  readonly socket: Socket<ServerEvents, ClientEvents>;
  /** Runs the connect timeout, the heartbeat timeout or the backoff. */
  private readonly timer;
  private readonly recoveryTimer;
  /** Set by each handshake, which precedes the first ping. */
  private heartbeatTimeoutMs = 0;

  constructor(
    private readonly services: Pick<AppServices, 'scheduler'>,
    { backendUrl, sessionToken }: BackendSession,
  ) {
    makeObservable<this, 'setStatus' | 'endOutage'>(this, {
      status: observableRef,
      failedAttemptCount: observableRef,
      hasOutage: observableRef,
      setStatus: action,
      endOutage: action,
    });
    this.timer = new Timer(services.scheduler);
    this.recoveryTimer = new Timer(services.scheduler);
    this.socket = io(backendUrl, {
      auth: { token: sessionToken },
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    });
    this.socket.on('connect', () => {
      this.expectHeartbeat();
      this.recoveryTimer.start(STABLE_CONNECTION_MS, () => this.endOutage());
      this.setStatus('connected', 0);
    });
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.on('disconnect', (reason) => {
      if (reason !== 'io client disconnect') {
        this.scheduleRetry();
      }
    });
    this.socket.io.on('ping', () => this.expectHeartbeat());
  }

  /** Opens a new connection at once, replacing the current one. */
  connect(): void {
    if (this.status === 'rejected') {
      return;
    }
    this.closeSocket();
    if (this.failedAttemptCount === 0) {
      this.setStatus('connecting', 0);
    }
    this.timer.start(REQUEST_TIMEOUT_MS, () => this.scheduleRetry());
    this.socket.connect();
    this.socket.io.engine.once('handshake', ({ pingInterval, pingTimeout }) => {
      this.heartbeatTimeoutMs = pingInterval + pingTimeout;
    });
  }

  disconnect(): void {
    this.closeSocket();
    if (this.status !== 'rejected') {
      this.setStatus('unreachable', 0);
    }
  }

  /** Stops all attempts, because the backend does not accept the session. */
  markRejected(): void {
    this.closeSocket();
    this.setStatus('rejected', 0);
  }

  /** A request has timed out, so this connection is probably half-open. */
  reportTimeout(): void {
    if (this.status === 'connected') {
      this.scheduleRetry();
    }
  }

  sendCommand(
    eventName: 'server:connect' | 'server:disconnect',
    serverId: string,
  ): Promise<void> {
    return this.sendEvent((acknowledge) =>
      this.socket.emit(eventName, { serverId }, acknowledge),
    );
  }

  watchServer(payload: ClientPayloads['server:watch']): Promise<void> {
    return this.sendEvent((acknowledge) =>
      this.socket.emit('server:watch', payload, acknowledge),
    );
  }

  /** Rejects with `BackendError` unless the backend acknowledges the event. */
  private sendEvent(
    emitEvent: (
      acknowledge: (result: ApiSchemas['Acknowledgement']) => void,
    ) => void,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      // Socket.IO would buffer the event and send it after a newer command.
      if (!this.socket.connected) {
        throw new BackendError('unreachable');
      }
      const finishCommand = (code: BackendErrorCode | undefined) => {
        cancelTimeout();
        this.socket.off('disconnect', failCommand);
        return code ? reject(new BackendError(code)) : resolve();
      };
      const failCommand = () => finishCommand('unreachable');
      const cancelTimeout = this.services.scheduler.scheduleTimer(
        REQUEST_TIMEOUT_MS,
        () => {
          failCommand();
          this.reportTimeout();
        },
      );
      this.socket.on('disconnect', failCommand);
      emitEvent(({ error }) => finishCommand(error?.code));
    });
  }

  private handleConnectError(error: Error & { data?: { code?: string } }) {
    if (error.data?.code === 'unauthorized') {
      this.markRejected();
    } else {
      this.scheduleRetry();
    }
  }

  private endOutage(): void {
    this.hasOutage = false;
  }

  private expectHeartbeat(): void {
    this.timer.start(this.heartbeatTimeoutMs, () => this.connect());
  }

  private scheduleRetry(): void {
    this.closeSocket();
    const failedAttemptCount = this.failedAttemptCount + 1;
    const delayMs = getBackoffDelay(BACKOFF_DELAYS_MS, failedAttemptCount);
    this.timer.start(delayMs, () => this.connect());
    this.setStatus('unreachable', failedAttemptCount);
  }

  private closeSocket(): void {
    this.timer.cancel();
    this.recoveryTimer.cancel();
    this.socket.disconnect();
  }

  private setStatus(status: BackendStatus, failedAttemptCount: number): void {
    this.status = status;
    this.failedAttemptCount = failedAttemptCount;
    this.hasOutage ||= failedAttemptCount >= OUTAGE_ATTEMPT_COUNT;
  }
}
