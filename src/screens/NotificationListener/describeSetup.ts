import { LISTENER_PROBLEMS } from '../../stores/listener/getListenerStatus';
import { formatDayAndTime } from '../../utils/formatTime';
import type { IconName } from '../../components/Icon';
import type { NotificationListenerStore } from '../../stores/listener/NotificationListenerStore';
import type { Clock } from '../../utils/formatTime';

const REMAINING_STEP_TITLES = [
  'Turned off',
  'One step left',
  'Two steps left',
  'Three steps left',
];

export function getSetupSteps(
  { diagnostics, lastAlarmAt }: NotificationListenerStore,
  clock: Clock,
) {
  const isInstalled = diagnostics?.isCompanionAppInstalled ?? false;
  const isAccessGranted = diagnostics?.isAccessGranted ?? false;
  return [
    {
      isDone: isInstalled,
      title: isInstalled ? 'Rust+ is installed' : 'Install Rust+',
      subtitle: 'Pair your server and alarms there',
    },
    {
      isDone: isAccessGranted,
      title: isAccessGranted
        ? 'Notification access is on'
        : 'Allow notification access',
      subtitle:
        'Android asks for all notifications. Breachbell reads only those from Rust+.',
    },
    lastAlarmAt === null
      ? {
          isDone: false,
          title: 'Trip an alarm once',
          subtitle: 'It then appears under Servers',
        }
      : {
          isDone: true,
          title: 'An alarm has arrived',
          subtitle: `The last one: ${formatDayAndTime(lastAlarmAt, clock)}`,
        },
  ];
}

export function getSetupSummary(
  store: NotificationListenerStore,
  clock: Clock,
): { icon: IconName; title: string; message: string } {
  const { status } = store;
  switch (status) {
    case 'unavailable':
      return {
        icon: 'notifications-off-outline',
        title: 'Not in this app',
        message:
          'Rust+ app alerts need Android, and Breachbell from Google Play. Ask whoever runs your service for it.',
      };
    case 'accessRevoked':
    case 'disconnected':
      return {
        icon: 'notifications-off-outline',
        title: status === 'disconnected' ? 'Not listening' : 'Access is off',
        message: LISTENER_PROBLEMS[status] ?? '',
      };
    case 'awaitingAlarm':
      return {
        icon: 'radio-outline',
        title: 'Waiting for the first alarm',
        message:
          'Trip one in the game. It rings like a raid, for your squad too if you have one.',
      };
    case 'working':
      return {
        icon: 'shield-checkmark-outline',
        title: 'Working',
        message:
          "When Rust+ shows an alarm, Breachbell rings. Keep Rust+'s notifications turned on.",
      };
    default: {
      const steps = getSetupSteps(store, clock);
      const remainingCount = steps.filter(({ isDone }) => !isDone).length;
      return {
        icon: 'notifications-outline',
        title: REMAINING_STEP_TITLES[remainingCount] ?? '',
        message:
          'When Rust+ shows an alarm, Breachbell rings like an alarm clock and wakes your squad.',
      };
    }
  }
}
