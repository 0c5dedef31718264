import type { ReadinessCode } from '@breachbell/domain';

/** The one action that resolves a check. */
export type ReadinessFix = { label: string } & (
  | {
      type:
        | 'enableNotifications'
        | 'enableSound'
        | 'openAlarmTest'
        | 'openAppSettings'
        | 'openKeepAwake'
        | 'openServers'
        | 'openSignIn'
        | 'openSoundSettings'
        | 'openSquad'
        | 'overrideQuietHours'
        | 'reconnectBackend'
        | 'requestBatteryExemption'
        | 'retryRejectedRequests'
        | 'startService';
    }
  | { type: 'openServer' | 'openDevices'; serverId: string }
);

/** From worst to best. */
export const CHECK_STATUSES = [
  'failed',
  'warning',
  'pending',
  'untested',
  'foregroundOnly',
  'passed',
] as const;

export type CheckStatus = (typeof CHECK_STATUSES)[number];

export interface ReadinessCheck {
  status: CheckStatus;
  title: string;
  /** Unless the check passed, a sentence that can stand under the verdict. */
  detail: string;
  fix?: ReadinessFix;
  /** What the squad is told. Set only if its alarms are affected too. */
  code?: ReadinessCode;
}
