import { ConnectionClaimer } from './connections/ConnectionClaimer';
import { ConnectionIndex } from './connections/ConnectionIndex';
import { ConnectionManager } from './connections/ConnectionManager';
import { ConnectionOpener } from './connections/ConnectionOpener';
import { GameRequestRouter } from './connections/GameRequestRouter';
import { HandshakeGate } from './connections/HandshakeGate';
import { Lease } from './connections/Lease';
import { createStatusQueue } from './connections/statusQueue';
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
  standbyConnections: ConnectionIndex;
  watches: WatchRegistry;
  gameRequests: GameRequestRouter;
  squadStatus: SquadStatusPublisher;
  handshakeGate: HandshakeGate;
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
  const handshakeGate = new HandshakeGate();
  const connectionServices = {
    ...core,
    lease,
    eventWriter,
    squadStatus,
    watches,
    handshakeGate,
    heldConnections,
    standbyConnections: new ConnectionIndex(),
  };
  const statusQueue = createStatusQueue(connectionServices);
  const connectionOpener = new ConnectionOpener({
    ...connectionServices,
    statusQueue,
  });
  const connectionClaimer = new ConnectionClaimer({
    ...connectionServices,
    connectionOpener,
  });
  return {
    ...connectionServices,
    eventDelivery,
    shareWorker,
    forwarder: new Forwarder(core),
    gameRequests: new GameRequestRouter(connectionServices),
    connectionManager: new ConnectionManager({
      ...connectionServices,
      statusQueue,
      connectionOpener,
      connectionClaimer,
    }),
  };
}
