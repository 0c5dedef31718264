import { isStaleAlarm } from '@breachbell/domain';
import { listAlarmDevices } from '../devices/queries';
import { isWakingAlarm, type OwnAlarm } from '../raids/isWakingAlarm';
import { enqueueForward, findForwarding } from './queries';
import type { ForwardedAlarm } from './schemas';
import type { Queryable } from '../db/database';

interface AlarmOwner {
  accountId: string;
  /** `undefined` for a game server that the account has not paired. */
  serverId: string | undefined;
}

/** Forwards a recent "Wakes me" alarm, whether or not its server is shared. */
export async function forwardOwnAlarm(
  transaction: Queryable,
  { accountId, serverId }: AlarmOwner,
  alarm: OwnAlarm & ForwardedAlarm,
): Promise<void> {
  if (
    isStaleAlarm(alarm.occurredAt, Date.now()) ||
    !(await findForwarding(transaction, accountId))
  ) {
    return;
  }
  const devices = serverId
    ? await listAlarmDevices(transaction, { accountId, serverId })
    : [];
  if (await isWakingAlarm(transaction, accountId, alarm, devices)) {
    const device = devices.find(({ entityId }) => entityId === alarm.entityId);
    await enqueueForward(transaction, [accountId], {
      ...alarm,
      deviceName: device?.name,
    });
  }
}
