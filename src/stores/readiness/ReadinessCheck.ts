import type { ReadinessCode } from '@breachbell/domain';

/** The one action that resolves a check. */
export type ReadinessFix = { label: string } & (
  | {
      type:
        | 'enableNotifications'
        | 'enableSound'
        | 'openAppSettings'
        | 'openKeepAwake'
        | 'openNotificationListener'
        | 'openServers'
        | 'openSignIn'
        | 'openSoundSettings'
        | 'openSquad'
        | 'openWebhook'
        | 'overrideQuietHours'
        | 'reconnectBackend'
        | 'requestBatteryExemption'
        | 'retryRejectedRequests'
        | 'startService';
    }
  | {
      type: 'enableAlarms' | 'endSnooze' | 'openDevices' | 'openServer';
      serverId: string;
    }
  | { type: 'openAlarmTest'; serverId?: string }
  | { type: 'openRaid'; raidId: string }
);

/** From worst to best. `info` does not affect the verdict. */
export const CHECK_STATUSES = [
  'failed',
  'warning',
  'pending',
  'untested',
  'foregroundOnly',
  'wipeUnknown',
  'passed',
  'info',
] as const;

export type CheckStatus = (typeof CHECK_STATUSES)[number];

export interface Coverage {
  serverName: string;
  alarmCount: number;
}

export interface ReadinessCheck {
  status: CheckStatus;
  title: string;
  /** Unless the check passed, a sentence that can stand under the verdict. */
  detail: string;
  fix?: ReadinessFix;
  /** What the squad is told. Set only if its alarms are affected too. */
  code?: ReadinessCode;
  /** The alarms that this check found able to wake the player. */
  coverage?: Coverage;
}
