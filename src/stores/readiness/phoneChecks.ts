import { MIN_ALARM_VOLUME } from '../../types/alertSettings';
import { formatPercentage } from '../../utils/formatText';
import { formatMinuteOfDay } from '../../utils/formatTime';
import { checkAudioOutput, checkKeepAwake } from './iphoneChecks';
import type { ReadinessCheck } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { Clock } from '../../utils/formatTime';

function checkNotifications({ phone }: ReadinessSources): ReadinessCheck {
  if (phone.notificationPermission === null) {
    return {
      status: 'pending',
      title: 'Notifications',
      detail: 'Checking the notification permission.',
    };
  }
  if (phone.areNotificationsOff) {
    return {
      status: 'failed',
      code: 'notificationsOff',
      title: 'Notifications are off',
      detail:
        phone.notificationPermission === 'channelBlocked'
          ? "Raid notifications are blocked in your phone's settings."
          : "Breachbell isn't allowed to show notifications.",
      fix: { type: 'enableNotifications', label: 'Allow notifications' },
    };
  }
  return {
    status: 'passed',
    title: 'Notifications allowed',
    detail: 'Raid alerts can show',
  };
}

function checkSound({
  phone,
  alertSettings,
}: ReadinessSources): ReadinessCheck {
  const { alarmVolume, backgroundDiagnostics, canAlertInBackground } = phone;
  if (!alertSettings.settings.sound) {
    return {
      status: 'failed',
      code: 'soundOff',
      title: 'Sound is off',
      detail: 'Sound is off in Alerts, so a raid stays silent.',
      fix: { type: 'enableSound', label: 'Turn sound on' },
    };
  }
  if (backgroundDiagnostics?.areAlarmsSuppressed) {
    return {
      status: 'failed',
      code: 'soundOff',
      title: 'Alarms are silenced',
      detail: 'Do Not Disturb is set to silence alarms.',
      fix: { type: 'openSoundSettings', label: 'Open sound settings' },
    };
  }
  if (alarmVolume === null) {
    return {
      status: 'pending',
      title: 'Alarm volume',
      detail: "Breachbell hasn't been able to read the volume yet.",
    };
  }
  if (
    canAlertInBackground &&
    alertSettings.settings.raisesAlarmVolume &&
    alarmVolume < MIN_ALARM_VOLUME
  ) {
    return {
      status: 'passed',
      title: `Raids ring at ${formatPercentage(MIN_ALARM_VOLUME)} volume or more`,
      detail: 'Rings even on silent',
    };
  }
  const title = `Alarm volume is ${formatPercentage(alarmVolume)}`;
  if (!phone.isVolumeLow) {
    return { status: 'passed', title, detail: 'Rings even on silent' };
  }
  return {
    status: alarmVolume === 0 ? 'failed' : 'warning',
    code: 'volumeLow',
    title,
    detail: 'The volume is too low to wake you. Turn it up.',
    fix: canAlertInBackground
      ? { type: 'openSoundSettings', label: 'Open sound settings' }
      : undefined,
  };
}

function checkQuietHours(
  { alertSettings: { settings } }: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  // Quiet hours that end when they start cover no time.
  if (
    !settings.quietHoursEnabled ||
    settings.quietStart === settings.quietEnd
  ) {
    return [];
  }
  const title = 'Quiet hours are on';
  if (settings.raidsOverrideQuietHours) {
    return [{ status: 'passed', title, detail: 'Raids ring anyway' }];
  }
  const start = formatMinuteOfDay(settings.quietStart, clock);
  const end = formatMinuteOfDay(settings.quietEnd, clock);
  return [
    {
      status: 'warning',
      code: 'quietHours',
      title,
      detail: `Raids make no sound from ${start} to ${end}.`,
      fix: { type: 'overrideQuietHours', label: 'Let raids ring anyway' },
    },
  ];
}

function checkBackground({ phone }: ReadinessSources): ReadinessCheck {
  const diagnostics = phone.backgroundDiagnostics;
  if (!diagnostics) {
    return {
      status: 'pending',
      title: 'Background activity',
      detail: 'Checking the battery settings.',
    };
  }
  if (diagnostics.isBackgroundRestricted) {
    return {
      status: 'failed',
      code: 'backgroundRestricted',
      title: 'Battery use is restricted',
      detail: 'Your phone stops Breachbell when you leave the app.',
      fix: { type: 'openAppSettings', label: 'Set battery to Unrestricted' },
    };
  }
  if (diagnostics.isBatteryOptimized) {
    return {
      status: 'warning',
      code: 'backgroundRestricted',
      title: 'Battery saving is on',
      detail:
        'Battery saving can pause Breachbell while your phone is idle overnight.',
      fix: {
        type: 'requestBatteryExemption',
        label: 'Let it run in the background',
      },
    };
  }
  if (!diagnostics.isServiceRunning) {
    return {
      status: 'failed',
      code: 'backgroundRestricted',
      title: 'Not running in the background',
      detail: "Your phone stopped Breachbell's background connection.",
      fix: { type: 'startService', label: 'Start it again' },
    };
  }
  return {
    status: 'passed',
    title: 'Runs in the background',
    detail: 'Also while your phone is idle',
  };
}

function checkBackend(stores: ReadinessSources): ReadinessCheck {
  const { backend, backendChannel, phone } = stores;
  const title = 'Not connected to Breachbell';
  // Without a webhook, the account receives no squad alarms.
  const isRegistering =
    backend.status === 'connected' && backendChannel.webhookUrl === null;
  switch (isRegistering ? 'connecting' : backend.status) {
    case 'connected':
      return {
        status: 'passed',
        title: 'Connected to Breachbell',
        detail: 'Alarms arrive at once',
      };
    case 'connecting':
      return {
        status: 'pending',
        title: 'Connecting to Breachbell',
        detail: "Connecting to Breachbell's service.",
      };
    case 'rejected':
      return {
        status: 'failed',
        title,
        detail: "Breachbell's service no longer knows this phone.",
        fix: { type: 'openSignIn', label: 'Sign in again' },
      };
    case 'unreachable':
      return {
        status: 'failed',
        title,
        detail: phone.hasNetwork
          ? "Breachbell's service isn't answering."
          : 'This phone has no internet connection.',
        fix: { type: 'reconnectBackend', label: 'Try again' },
      };
  }
}

export function getPhoneChecks(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  return [
    checkNotifications(stores),
    checkSound(stores),
    ...checkQuietHours(stores, clock),
    ...checkAudioOutput(stores),
    stores.phone.canAlertInBackground
      ? checkBackground(stores)
      : checkKeepAwake(stores),
    checkBackend(stores),
  ];
}
