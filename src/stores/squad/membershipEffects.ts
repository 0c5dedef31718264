import { reaction } from 'mobx';
import { shortenName } from '../../utils/formatText';
import { runDetached } from '../../utils/logError';
import { showSquadNotice } from './showSquadNotice';
import type { SquadStore } from './SquadStore';
import type { AlertStore } from '../alarms/AlertStore';
import type { MarkerStore } from '../map/MarkerStore';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

const REMOVAL_NOTIFICATION_ID = 'squad-removal';

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  markers: MarkerStore;
  alerts: AlertStore;
  squad: SquadStore;
}

export function describeRemoval(squadName: string) {
  return {
    title: `You're no longer in ${shortenName(squadName)}`,
    body: "The squad's alarms have stopped. To rejoin, ask a teammate for a new invite.",
  };
}

/**
 * Notifies of a removal, and unshares the markers whenever the squad changes.
 * Returns the function that stops both.
 */
export function startMembershipEffects(stores: Dependencies): () => void {
  const { squad, servers, markers, alerts } = stores;
  const disposers = [
    reaction(
      () => squad.removedSquadName,
      (squadName) =>
        squadName === null
          ? alerts.cancelNotifications([REMOVAL_NOTIFICATION_ID])
          : showSquadNotice(stores, {
              id: REMOVAL_NOTIFICATION_ID,
              ...describeRemoval(squadName),
            }),
    ),
    reaction(
      () => squad.squad?.id,
      () =>
        servers.pairedServers.forEach(({ id }) =>
          runDetached('unshareMarkers', markers.unshareMarkers(id)),
        ),
    ),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
