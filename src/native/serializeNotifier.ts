import type { Notifier } from '../services/platform/Notifier';

type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Each task starts after the previous one has resolved or rejected. */
export function createTaskQueue(): EnqueueTask {
  let lastResult = Promise.resolve();
  return (task) => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}

/**
 * Applies changes in call order. Displaying takes several native calls, so a
 * later cancellation would otherwise run before it.
 */
export function serializeNotifier(
  notifier: Notifier,
  enqueueTask = createTaskQueue(),
): Notifier {
  return {
    ...notifier,
    displayNotification: (notification) =>
      enqueueTask(() => notifier.displayNotification(notification)),
    scheduleNotification: (notification) =>
      enqueueTask(() => notifier.scheduleNotification(notification)),
    cancelNotifications: (notificationIds) =>
      enqueueTask(() => notifier.cancelNotifications(notificationIds)),
    cancelAllNotifications: () =>
      enqueueTask(() => notifier.cancelAllNotifications()),
  };
}
