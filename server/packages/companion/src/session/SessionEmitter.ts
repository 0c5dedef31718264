import { EventEmitter } from 'eventemitter3';
import type { ConnectionStatus } from '../connectionStatus';
import type { DeviceState, GameMarker, ServerInfo, Team } from '../gameData';

export interface LiveAlarm {
  entityId: string;
  /** A read found the alarm on, so it triggered at some time before `occurredAt`. */
  isPolled: boolean;
  occurredAt: number;
}

export interface GameSessionEvents {
  state: [status: ConnectionStatus];
  info: [info: ServerInfo];
  team: [team: Team];
  markers: [markers: GameMarker[]];
  device: [state: DeviceState];
  /** Precedes the `device` event of the same change. */
  alarm: [alarm: LiveAlarm];
  /** A listener of another event threw `error`. */
  listenerError: [error: unknown];
}

type EventName = keyof GameSessionEvents;
type Listener<Name extends EventName> = EventEmitter.EventListener<
  GameSessionEvents,
  Name
>;

/** A session's state and events. Silent while the state is `disconnected`. */
export class SessionEmitter {
  protected state: ConnectionStatus['state'] = 'disconnected';
  private readonly emitter = new EventEmitter<GameSessionEvents>();

  on<Name extends EventName>(name: Name, listener: Listener<Name>): this {
    this.emitter.on(name, listener);
    return this;
  }

  protected setStatus(status: ConnectionStatus): void {
    this.state = status.state;
    this.publish('state', status);
  }

  /** A listener that throws affects neither the others nor the connection. */
  protected publish<Name extends EventName>(
    name: Name,
    ...args: EventEmitter.EventArgs<GameSessionEvents, Name>
  ): void {
    for (const listener of this.emitter.listeners(name)) {
      if (this.state === 'disconnected') {
        return;
      }
      try {
        listener(...args);
      } catch (error) {
        this.emitter.emit('listenerError', error);
      }
    }
  }
}
