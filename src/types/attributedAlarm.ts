import type { AlarmSource } from './device';
import type { Alarm } from './messages';
import type { KnownServer } from './server';
import type { AlarmPriority } from '@breachbell/domain';

export interface AttributedAlarm extends Alarm {
  server: KnownServer;
  /** Every known alarm that could have sent it. */
  sources: AlarmSource[];
  /** The alarm that sent it, if that is certain. */
  source: AlarmSource | undefined;
  alarmKey: string;
  /** On this phone, where the server's switch and snooze apply too. */
  priority: AlarmPriority;
  /** The server's alarms are off or snoozed on this phone. */
  isServerSilenced: boolean;
  isShareable: boolean;
  isBacklog: boolean;
}
