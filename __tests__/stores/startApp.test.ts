import { SECOND_MS } from '../../src/utils/durations';
import { AppProcess } from '../../test/AppProcess';
import { createPairedApp } from '../../test/createTestApp';
import { buildAlarmEntry, buildLiveAlarmMessage } from '../../test/factories';

async function createAppWithPlayback() {
  const testApp = await createPairedApp({ phone: { isForeground: false } });
  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
  return { ...testApp, notification: testApp.notifier.visibleNotifications[0] };
}

describe('a raid notification', () => {
  it.each([
    'press',
    'dismiss',
    'silence',
    'confirmed',
    'unavailable',
    'falseAlarm',
  ])('stops the sound on %s', async (action) => {
    const { phone, notifier, notification } = await createAppWithPlayback();

    await notifier.sendInteraction(notification, action);

    expect(phone.output.playback).toBeNull();
  });

  it('has stored the answer when its handler returns', async () => {
    const { notifier, notification, restartApp } =
      await createAppWithPlayback();

    await notifier.sendInteraction(notification, 'confirmed');

    const { stores } = await restartApp();
    expect(stores.raids.allRaids).toMatchObject([{ response: 'confirmed' }]);
  });

  it('does not resume the sound when its Silence starts the app', async () => {
    const { notification, ...firstRun } = await createAppWithPlayback();
    firstRun.appProcess.kill();
    const { phone } = new AppProcess(firstRun, { isForeground: false });

    await phone.notifier.sendInteraction(notification, 'silence');
    await firstRun.waitUntilIdle();

    expect(phone.output.playback).toBeNull();
  });

  it('opens the raid when its press starts the app', async () => {
    const { notification, ...firstRun } = await createAppWithPlayback();
    firstRun.appProcess.kill();
    const { app, phone } = new AppProcess(firstRun);

    await phone.notifier.sendInteraction(notification, 'press');

    expect(app.ui.navigationTarget).toEqual(notification.target);
  });
});

describe('without global timers, fetch or a mounted component', () => {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    jest.spyOn(global, 'fetch').mockImplementation(() => new Promise(() => {}));
  });

  afterEach(() => {
    jest.useRealTimers();
    global.fetch.mockRestore();
  });

  const createBackgroundApp = (route) =>
    createPairedApp({ route, phone: { isForeground: false } });

  it('reconnects to the backend and alerts', async () => {
    const { phone, backend, game, device, advanceTime } =
      await createBackgroundApp('backend');
    backend.setReachable(false);
    await advanceTime(2 * SECOND_MS);
    game.triggerAlarm(device.entityId);
    backend.setReachable(true);

    await advanceTime(4 * SECOND_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it('reconnects to a game server and alerts', async () => {
    const { phone, game, device, advanceTime } =
      await createBackgroundApp('companion');
    game.closeSockets();
    await advanceTime(2 * SECOND_MS);

    game.triggerAlarm(device.entityId);

    expect(phone.output.playback).not.toBeNull();
  });

  it('reads the notification history and alerts', async () => {
    const { phone, companion, advanceTime } =
      await createBackgroundApp('companion');
    companion.addHistoryEntry(buildAlarmEntry());

    await advanceTime(120 * SECOND_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it('blinks the torch', async () => {
    const { stores, phone, backend, advanceTime } =
      await createBackgroundApp('backend');
    await stores.alertSettings.setFlashLight(true);
    backend.emitAlarm();

    const torchStates = [];
    for (const delayMs of [0, 250, 250, 250]) {
      await advanceTime(delayMs);
      torchStates.push(phone.output.isTorchLit);
    }

    expect(torchStates).toEqual([true, false, true, false]);
  });
});
