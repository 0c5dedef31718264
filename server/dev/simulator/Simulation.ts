import { HTTPException } from 'hono/http-exception';
import { AccountRegistry } from './companion/AccountRegistry';
import { RequestLog } from './RequestLog';
import { SERVER_DEFINITIONS } from './sampleData';
import { SampleServer, type SimulationSettings } from './SampleServer';
import type { SampleDevice } from './SampleDevice';
import type { TeammateRegistry } from './teammates/TeammateRegistry';

function getByKey<Item extends { definition: { key: string } }>(
  items: Item[],
  key: string | undefined,
): Item {
  const item = items.find(({ definition }) => definition.key === key);
  if (!item) {
    const keys = items.map(({ definition }) => definition.key).join(', ');
    throw new HTTPException(404, {
      message: `key must be one of ${keys}, received ${key}`,
    });
  }
  return item;
}

/** The simulator's whole state. */
export class Simulation {
  readonly requestLog = new RequestLog();
  accountRegistry = new AccountRegistry();
  servers: SampleServer[] = [];

  constructor(
    private readonly settings: SimulationSettings,
    readonly teammates: TeammateRegistry,
  ) {}

  /** Replaces all state with the sample data. */
  async reset(): Promise<void> {
    await this.close();
    this.requestLog.clear();
    this.accountRegistry = new AccountRegistry();
    this.servers = SERVER_DEFINITIONS.map(
      (definition) =>
        new SampleServer(definition, this.requestLog, this.settings),
    );
    await Promise.all(this.servers.map((server) => server.listen()));
  }

  async close(): Promise<void> {
    await this.teammates.removeTeammates();
    await Promise.all(this.servers.map(({ gameServer }) => gameServer.close()));
  }

  getServer(serverKey?: string): SampleServer {
    return getByKey(this.servers, serverKey);
  }

  getDevice(serverKey?: string, deviceKey?: string): SampleDevice {
    return getByKey(this.getServer(serverKey).devices, deviceKey);
  }
}
