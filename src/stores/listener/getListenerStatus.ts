import type { ListenerDiagnostics } from '../../services/platform/NotificationListener';

export type ListenerStatus =
  /** The platform or the build has no notification listener. */
  | 'unavailable'
  | 'checking'
  | 'off'
  | 'appMissing'
  | 'accessDenied'
  | 'accessRevoked'
  /** Access is granted, and Android has not bound the service. */
  | 'disconnected'
  | 'awaitingAlarm'
  | 'working';

interface ListenerState {
  diagnostics: ListenerDiagnostics | null;
  isEnabled: boolean;
  /** Whether it has listened since the player turned it on. */
  hasListened: boolean;
  lastAlarmAt: number | null;
}

export function getListenerStatus({
  diagnostics,
  isEnabled,
  hasListened,
  lastAlarmAt,
}: ListenerState): ListenerStatus {
  if (!isEnabled) {
    return 'off';
  }
  if (!diagnostics) {
    return 'checking';
  }
  if (!diagnostics.isCompanionAppInstalled) {
    return 'appMissing';
  }
  if (!diagnostics.isAccessGranted) {
    return hasListened ? 'accessRevoked' : 'accessDenied';
  }
  if (!diagnostics.isConnected) {
    return 'disconnected';
  }
  return lastAlarmAt === null ? 'awaitingAlarm' : 'working';
}

/** The statuses in which a listener that is on receives nothing. */
export const LISTENER_PROBLEMS: Partial<Record<ListenerStatus, string>> = {
  appMissing: "Rust+ isn't installed, so its alarms can't ring.",
  accessDenied: "Notification access is off, so Rust+'s alarms can't ring.",
  accessRevoked:
    "Notification access was turned off, so Rust+'s alarms can't ring.",
  disconnected:
    "Android isn't passing on Rust+'s notifications. Turn notification access off and on again.",
};
