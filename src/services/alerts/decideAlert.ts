import { isDuringQuietHours } from './quietHours';
import type { AlertSettings } from '../../types/alertSettings';
import type { EventType } from '../../types/historyEvent';
import type { AlertPriority } from '@breachbell/domain';

export interface AlertConditions {
  eventType: EventType;
  /** Only a raid alarm with the priority `high` loops. */
  priority: AlertPriority | 'muted';
  alarmsEnabled: boolean;
  /** The player answered this alarm's raid, or silenced it recently. */
  isAcknowledged?: boolean;
}

export interface AlertEffects {
  isLooping: boolean;
  sound: boolean;
  vibration: boolean;
  flashLight: boolean;
}

const NO_EFFECTS: AlertEffects = {
  isLooping: false,
  sound: false,
  vibration: false,
  flashLight: false,
};

/** Returns what accompanies the notification, or `null` for no notification. */
export function decideAlert(
  { eventType, priority, alarmsEnabled, isAcknowledged }: AlertConditions,
  settings: AlertSettings,
  currentTime: number,
): AlertEffects | null {
  if (priority === 'muted' || !alarmsEnabled) {
    return null;
  }
  const isRaid = eventType === 'raid';
  const isQuiet = isDuringQuietHours(settings, currentTime);
  if (isAcknowledged || (isQuiet && !isRaid)) {
    return NO_EFFECTS;
  }
  const isLooping = isRaid && priority === 'high';
  const overridesQuietHours = isLooping && settings.raidsOverrideQuietHours;
  return {
    isLooping,
    sound: settings.sound && (!isQuiet || overridesQuietHours),
    vibration: settings.vibration,
    flashLight: isLooping && settings.flashLight,
  };
}
