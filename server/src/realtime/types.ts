import type { ClientPayloads, ServerPayloads } from './schemas';
import type {
  GameRequest,
  GameResult,
  Watch,
} from '../connections/clusterMessages';
import type { EventKey } from '../events/storedEvent';
import type { ServerKey } from '../servers/schemas';
import type { Server, Socket } from 'socket.io';

/** The arguments are untrusted until the event's schema has parsed them. */
type ClientEvents = Record<keyof ClientPayloads, (...args: unknown[]) => void>;

type ServerEvents = {
  [Name in keyof ServerPayloads]: (payload: ServerPayloads[Name]) => void;
};

/** Messages between processes. The adapter can lose or reorder any of them. */
interface ClusterEvents {
  phonesConnected(accountIds: string[]): void;
  adapterRecovered(): void;
  eventsStored(keys: EventKey[]): void;
  connectionsChanged(accountId: string): void;
  connectionRequested(key: ServerKey): void;
  connectionsClaimed(accountIds: string[]): void;
  leaseReleased(): void;
  watchesChanged(watches: Watch[]): void;
  gameRequest(requestId: string, request: GameRequest): void;
  gameResult(requestId: string, result: GameResult): void;
}

interface SocketData {
  accountId: string;
  /** The account has since connected to another process. */
  isSuperseded: boolean;
}

export type SocketServer = Server<
  ClientEvents,
  ServerEvents,
  ClusterEvents,
  SocketData
>;
export type PhoneSocket = Socket<
  ClientEvents,
  ServerEvents,
  ClusterEvents,
  SocketData
>;
