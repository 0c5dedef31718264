import { ConnectionIndex } from './connections/ConnectionIndex';
import { ConnectionManager } from './connections/ConnectionManager';
import { GameRequestRouter } from './connections/GameRequestRouter';
import { Lease } from './connections/Lease';
import { WatchRegistry } from './connections/WatchRegistry';
import { EventDelivery } from './events/EventDelivery';
import { EventWriter } from './events/EventWriter';
import { Forwarder } from './forwarding/Forwarder';
import { ShareWorker } from './raids/ShareWorker';
import { SquadStatusPublisher } from './squads/SquadStatusPublisher';
import type { CoreServices } from './coreServices';

/** What request and socket handlers work with. One set exists per process. */
export interface Services extends CoreServices {
  lease: Lease;
  eventDelivery: EventDelivery;
  shareWorker: ShareWorker;
  forwarder: Forwarder;
  eventWriter: EventWriter;
  heldConnections: ConnectionIndex;
  watches: WatchRegistry;
  gameRequests: GameRequestRouter;
  squadStatus: SquadStatusPublisher;
  connectionManager: ConnectionManager;
}

export function createServices(core: CoreServices): Services {
  const lease = new Lease(core);
  const eventDelivery = new EventDelivery(core);
  const shareWorker = new ShareWorker({ ...core, eventDelivery });
  const eventWriter = new EventWriter({ ...core, eventDelivery, shareWorker });
  const heldConnections = new ConnectionIndex();
  const watches = new WatchRegistry({ ...core, heldConnections });
  const squadStatus = new SquadStatusPublisher(core);
  return {
    ...core,
    lease,
    squadStatus,
    eventDelivery,
    shareWorker,
    eventWriter,
    heldConnections,
    watches,
    forwarder: new Forwarder(core),
    gameRequests: new GameRequestRouter({ ...core, heldConnections }),
    connectionManager: new ConnectionManager({
      ...core,
      lease,
      eventWriter,
      heldConnections,
      watches,
      squadStatus,
    }),
  };
}
