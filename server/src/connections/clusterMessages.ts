import type { DeviceKey } from '../devices/schemas';
import type { ServerKey } from '../servers/schemas';
import type { GameMap, PollingTopic, Team } from '@breachbell/companion';

/** What the visible screen of one phone socket shows. */
export interface Watch {
  accountId: string;
  socketId: string;
  /** Increases with each change, so that a reordered message is ignored. */
  version: number;
  topicsByServerId: Record<string, PollingTopic[]>;
}

export type GameRequest =
  | ({ operation: 'getMap' | 'getTeam' } & ServerKey)
  | ({ operation: 'setSwitchValue'; value: boolean } & DeviceKey);

export interface GameResult {
  map?: GameMap;
  team?: Team;
  errorCode?: string;
}
