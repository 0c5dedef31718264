import { isStaleAlarm } from '@breachbell/domain';
import { v4 as createUuid } from 'uuid';
import { describeResend } from './RaidAlerter';
import type { AlarmAttributor } from './AlarmAttributor';
import type { AlarmDispatcher } from './AlarmDispatcher';
import type { RaidStore } from './RaidStore';
import type { Alarm } from '../../types/messages';
import type { SquadRaidStore } from '../squad/SquadRaidStore';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  raids: RaidStore;
  squadRaids: SquadRaidStore;
  attributor: AlarmAttributor;
  dispatcher: AlarmDispatcher;
}

/**
 * Rings for a teammate's Ring. Its message repeats the squad's last alarm, but
 * is not a trip, so that alarm's mute and priority do not apply.
 */
export class ResendProcessor {
  constructor(private readonly dependencies: Dependencies) {}

  processResend(message: Alarm): void {
    const { scheduler, raids, squadRaids, attributor, dispatcher } =
      this.dependencies;
    if (isStaleAlarm(message.occurredAt, scheduler.getTime())) {
      return;
    }
    const alarm = attributor.attributeAlarm(message);
    const raid = raids.findLatestRaid(alarm.server.id, alarm.occurredAt);
    if (alarm.isServerSilenced) {
      squadRaids.recordSilencedResend(alarm.server.id);
    } else if (raid) {
      dispatcher.dispatchResend(alarm, raid);
    } else {
      dispatcher.dispatchAlarm(
        {
          ...alarm,
          priority: 'high',
          message: describeResend(alarm.senderName),
        },
        createUuid(),
      );
    }
  }
}
