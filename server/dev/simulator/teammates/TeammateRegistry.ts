import { HTTPException } from 'hono/http-exception';
import { TEST_PLAYERS, type TestPlayer } from '../sampleData';
import { BackendClient } from './BackendClient';
import { SimulatedTeammate, type TeammateSettings } from './SimulatedTeammate';
import type { SampleServer } from '../SampleServer';

export class TeammateRegistry {
  private readonly teammatesByName = new Map<string, SimulatedTeammate>();

  constructor(private readonly backendUrl: string | undefined) {}

  listTeammates(): SimulatedTeammate[] {
    return [...this.teammatesByName.values()];
  }

  getTeammate(name = ''): SimulatedTeammate {
    const teammate = this.teammatesByName.get(name);
    if (!teammate) {
      throw new HTTPException(404, {
        message: `name must belong to a teammate, received ${name}`,
      });
    }
    return teammate;
  }

  /** Names the teammate after the first test player who is not yet in use. */
  async addTeammate(
    { inviteCode, ...settings }: TeammateSettings & { inviteCode: string },
    servers: SampleServer[],
    signedInPlayer: TestPlayer,
  ): Promise<void> {
    if (!this.backendUrl) {
      throw new HTTPException(409, { message: 'BACKEND_URL is not set' });
    }
    const player = TEST_PLAYERS.find(
      ({ name }) =>
        name !== signedInPlayer.name && !this.teammatesByName.has(name),
    );
    if (!player) {
      throw new HTTPException(409, { message: 'Every test player is in use' });
    }
    const client = new BackendClient(this.backendUrl);
    const teammate = new SimulatedTeammate(player.name, settings, client);
    this.teammatesByName.set(teammate.name, teammate);
    try {
      await teammate.joinSquad(inviteCode, servers);
    } catch (error) {
      await this.removeTeammates([teammate]);
      throw error;
    }
  }

  /** Succeeds even if the backend has stopped or has lost the accounts. */
  async removeTeammates(teammates = this.listTeammates()): Promise<void> {
    teammates.forEach(({ name }) => this.teammatesByName.delete(name));
    await Promise.allSettled(
      teammates.map((teammate) => teammate.deleteAccount()),
    );
  }
}
