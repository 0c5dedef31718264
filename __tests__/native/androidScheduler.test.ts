import { DeviceEventEmitter } from 'react-native';
import { TIMER_EXPIRED_EVENT } from '../../src/native/alertPlatform';
import { createAndroidScheduler } from '../../src/native/androidScheduler';
import { createAlertPlatformMock } from './support/alertPlatformMock';

const platform = createAlertPlatformMock();
const scheduler = createAndroidScheduler(platform);

function scheduleTimer(delayMs = 1000) {
  const callback = jest.fn();
  const cancelTimer = scheduler.scheduleTimer(delayMs, callback);
  const [timerId, nativeDelayMs] = platform.scheduleTimer.mock.lastCall;
  return { callback, cancelTimer, timerId, nativeDelayMs };
}

it('runs only the callback of the expired timer', () => {
  const pendingTimer = scheduleTimer();
  const expiredTimer = scheduleTimer();

  DeviceEventEmitter.emit(TIMER_EXPIRED_EVENT, expiredTimer.timerId);

  expect(expiredTimer.callback).toHaveBeenCalledTimes(1);
  expect(pendingTimer.callback).not.toHaveBeenCalled();
});

it('runs a callback once if its expiry is reported twice', () => {
  const { callback, timerId } = scheduleTimer();

  DeviceEventEmitter.emit(TIMER_EXPIRED_EVENT, timerId);
  DeviceEventEmitter.emit(TIMER_EXPIRED_EVENT, timerId);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('cancels the native timer', () => {
  const { cancelTimer, timerId } = scheduleTimer();

  cancelTimer();

  expect(platform.cancelTimer).toHaveBeenLastCalledWith(timerId);
});

it('ignores an expiry that arrives after the cancellation', () => {
  const { callback, cancelTimer, timerId } = scheduleTimer();

  cancelTimer();
  DeviceEventEmitter.emit(TIMER_EXPIRED_EVENT, timerId);

  expect(callback).not.toHaveBeenCalled();
});

it.each([
  [2000, 2000],
  [0.4, 1],
  [-5, 0],
])('passes a delay of %d ms as %d ms', (delayMs, expected) => {
  expect(scheduleTimer(delayMs).nativeDelayMs).toBe(expected);
});
