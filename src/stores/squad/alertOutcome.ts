import { decideAlert } from '../../services/alerts/decideAlert';
import { getAlarmConditions } from '../alarms/AlertStore';
import type { AlertSettingsStore } from '../alarms/AlertSettingsStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { Scheduler } from '@breachbell/companion';
import type { AlertOutcome } from '@breachbell/domain';

export interface OutcomeSources {
  scheduler: Scheduler;
  phone: PhoneStore;
  alertSettings: AlertSettingsStore;
}

const OUTCOME_LABELS: Record<AlertOutcome, string> = {
  ringing: 'Ringing',
  rang: 'Rang, no answer',
  notified: 'Notified, without ringing',
  silent: 'Shown without sound',
  hidden: 'Not shown',
  alarmsOff: "Didn't ring: alarms off or snoozed",
};

/** A phone that dies while it rings never reports that it has stopped. */
export function describeAlertOutcome(
  outcome: AlertOutcome | null,
  canBeRinging: boolean,
): string {
  if (outcome === null) {
    return 'Not delivered';
  }
  return OUTCOME_LABELS[
    outcome === 'ringing' && !canBeRinging ? 'rang' : outcome
  ];
}

/** The outcome of an ordinary notification. */
export function getNotificationOutcome({
  phone,
}: OutcomeSources): AlertOutcome {
  return phone.areNotificationsOff ? 'hidden' : 'notified';
}

function getRingingOutcome({
  scheduler,
  phone,
  alertSettings,
}: OutcomeSources): AlertOutcome {
  const effects = decideAlert(
    getAlarmConditions('ringing'),
    alertSettings.settings,
    scheduler.getTime(),
  );
  const isShown = phone.isForeground || !phone.areNotificationsOff;
  const canPlay = isShown || phone.notificationPermission === 'channelBlocked';
  const isVolumeRaised =
    phone.canAlertInBackground && alertSettings.settings.raisesAlarmVolume;
  const isAudible =
    effects?.sound &&
    (phone.alarmVolume !== 0 || isVolumeRaised) &&
    !phone.backgroundDiagnostics?.areAlarmsSuppressed;
  if (canPlay && isAudible) {
    return 'ringing';
  }
  return isShown ? 'silent' : 'hidden';
}

/** The outcome of an alert that should ring, or should have until it ended. */
export function getAlertOutcome(
  sources: OutcomeSources,
  {
    isActive,
    lastOutcome,
  }: { isActive: boolean; lastOutcome: AlertOutcome | null },
): AlertOutcome {
  if (isActive) {
    return getRingingOutcome(sources);
  }
  const outcome = lastOutcome ?? getRingingOutcome(sources);
  return outcome === 'ringing' ? 'rang' : outcome;
}
