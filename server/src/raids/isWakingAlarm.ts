import { findAlarmSources, getAlarmPriority } from '@breachbell/domain';
import { listTitleAlarms } from '../titleAlarms/queries';
import type { AlarmInput } from './schemas';
import type { Queryable } from '../db/database';
import type { Device } from '../devices/schemas';
import type { GameServer } from '@breachbell/companion';

export type OwnAlarm = Omit<AlarmInput, 'serverId'>;

/** A server's `alarmsEnabled` is not consulted: it concerns only one phone. */
export async function isWakingAlarm(
  db: Queryable,
  accountId: string,
  alarm: OwnAlarm & { gameServer: GameServer },
  devices: Device[],
): Promise<boolean> {
  if (alarm.alertPriority) {
    return alarm.alertPriority === 'high';
  }
  const titleAlarms =
    alarm.entityId === null
      ? await listTitleAlarms(db, accountId, alarm.gameServer)
      : [];
  const sources = findAlarmSources(alarm, devices, titleAlarms);
  return getAlarmPriority(sources, alarm.occurredAt) === 'high';
}
