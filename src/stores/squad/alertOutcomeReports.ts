import {
  DUPLICATE_WINDOW_MS,
  getAlarmPriority,
  RAID_GAP_MS,
} from '@breachbell/domain';
import { compareStructural, reaction } from 'mobx';
import { isServerSilenced } from '../../services/alerts/snooze';
import { getAlertOutcome, getNotificationOutcome } from './alertOutcome';
import { SquadTask } from './SquadTask';
import type { OutcomeSources } from './alertOutcome';
import type { SquadRaidStore } from './SquadRaidStore';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { Raid } from '../../types/raid';
import type { SquadRaid, SquadRaidMember } from '../../types/squad';
import type { RaidStore } from '../alarms/RaidStore';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { AlertOutcome } from '@breachbell/domain';

interface Dependencies extends OutcomeSources {
  backend: BackendSocket;
  devices: DeviceStore;
  titleAlarms: TitleAlarmStore;
  raids: RaidStore;
  squadRaids: SquadRaidStore;
}

/** Whether one of the raid's alarms is a "Notifies me" alarm on this phone. */
function hasNotified(
  { devices, titleAlarms, squadRaids }: Dependencies,
  squadRaid: SquadRaid,
): boolean {
  const { startedAt } = squadRaid;
  const server = squadRaids.findLocalServer(squadRaid);
  if (!server || isServerSilenced(server, startedAt)) {
    return false;
  }
  return [
    ...devices.getActiveDevices(server.id),
    ...titleAlarms.getAlarms(server.id),
  ].some(
    (alarm) =>
      (alarm.lastAlarmAt ?? 0) >= startedAt - DUPLICATE_WINDOW_MS &&
      getAlarmPriority([alarm], startedAt) === 'normal',
  );
}

/** A raid that a resend started has the time of that resend. */
function findLocalRaid(
  { raids, squadRaids }: Dependencies,
  squadRaid: SquadRaid,
): Raid | undefined {
  const { lastAlarmAt, lastResendAt } = squadRaid;
  const server = squadRaids.findLocalServer(squadRaid);
  return (
    server &&
    (raids.findRaidForAlarm(server.id, lastAlarmAt) ??
      raids.findRaidForAlarm(server.id, lastResendAt ?? lastAlarmAt))
  );
}

/** Whether the raid's resend was silenced, and nothing has alerted since. */
function wasResendSilenced(
  { squadRaids }: Dependencies,
  squadRaid: SquadRaid,
  raid: Raid | undefined,
): boolean {
  const server = squadRaids.findLocalServer(squadRaid);
  const silencedAt = server && squadRaids.silencedResendTimes.get(server.id);
  return (
    silencedAt !== undefined &&
    Math.abs(silencedAt - (squadRaid.lastResendAt ?? 0)) < RAID_GAP_MS &&
    silencedAt > (raid?.lastAlertAt ?? 0)
  );
}

function getRaidOutcome(
  stores: Dependencies,
  squadRaid: SquadRaid,
  self: SquadRaidMember,
): AlertOutcome | null {
  const { alertOutcome: lastOutcome, deliveredAt } = self;
  const raid = findLocalRaid(stores, squadRaid);
  if (!raid?.ringingSince && wasResendSilenced(stores, squadRaid, raid)) {
    return 'alarmsOff';
  }
  if (raid?.lastAlertAt) {
    return getAlertOutcome(stores, {
      isActive: raid.ringingSince !== null,
      lastOutcome,
    });
  }
  if (lastOutcome !== null || deliveredAt === null) {
    return lastOutcome;
  }
  return raid || hasNotified(stores, squadRaid)
    ? getNotificationOutcome(stores)
    : 'hidden';
}

/** Lists the outcomes that differ from those that the backend has. */
function listUnreportedOutcomes(stores: Dependencies) {
  return stores.squadRaids.raids.flatMap((squadRaid) => {
    const self = squadRaid.members.find(({ isSelf }) => isSelf);
    const alertOutcome = self && getRaidOutcome(stores, squadRaid, self);
    return alertOutcome && alertOutcome !== self.alertOutcome
      ? { id: squadRaid.id, alertOutcome }
      : [];
  });
}

/**
 * Tells the squad what this phone did about each of its raids. Returns the
 * function that stops the reports.
 */
export function startAlertOutcomeReports(stores: Dependencies): () => void {
  const { phone, squadRaids } = stores;
  const uploadTask = new SquadTask(stores, async () => {
    for (const { id, alertOutcome } of listUnreportedOutcomes(stores)) {
      await squadRaids.saveReport({ id }, { alertOutcome });
    }
  });
  uploadTask.start();
  return reaction(
    () => listUnreportedOutcomes(stores),
    (outcomes) => {
      if (outcomes.length > 0) {
        // The volume or a permission can have changed since it was last read.
        phone.refreshStatus();
        void uploadTask.run();
      }
    },
    { equals: compareStructural },
  );
}
