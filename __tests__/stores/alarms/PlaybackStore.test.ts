import dayjs from 'dayjs';
import { runInAction } from 'mobx';
import { MINUTE_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
} from '../../../test/factories';

describe('a raid alarm', () => {
  it('loops the chosen sound and opens the Raid screen', async () => {
    const { stores, phone, pushChannel, notifier } = await createPairedApp();
    stores.alertSettings.updateSettings({ soundId: 'klaxon' });

    await pushChannel.deliverMessage(buildAlarmMessage());

    expect(phone.output.playback).toMatchObject({
      soundId: 'klaxon',
      vibration: true,
      maxDurationMs: 10 * MINUTE_MS,
    });
    expect(notifier.displayedNotifications).toMatchObject([
      {
        style: { type: 'alarm', soundId: 'klaxon' },
        target: stores.ui.navigationTarget,
      },
    ]);
  });

  it('notifies without any sound during quiet hours', async () => {
    const { stores, phone, pushChannel, notifier } = await createPairedApp();
    stores.alertSettings.updateSettings({
      quietHoursEnabled: true,
      quietStart: 23 * 60,
      quietEnd: 7 * 60,
    });

    await pushChannel.deliverMessage(buildAlarmMessage());

    expect(phone.output.playback).toMatchObject({ soundId: null });
    expect(notifier.displayedNotifications).toMatchObject([
      { style: { type: 'alarm', soundId: null } },
    ]);
  });

  it('starts its sound when the quiet hours end', async () => {
    const { stores, phone, pushChannel, scheduler, advanceTime } =
      await createPairedApp();
    const startTime = dayjs(scheduler.getTime());
    stores.alertSettings.updateSettings({
      quietHoursEnabled: true,
      quietStart: 23 * 60,
      quietEnd: startTime.hour() * 60 + startTime.minute() + 2,
    });
    await pushChannel.deliverMessage(buildAlarmMessage());

    await advanceTime(2 * MINUTE_MS - 1);
    expect(phone.output.playback).toMatchObject({ soundId: null });

    await advanceTime(1);
    expect(phone.output.playback).toMatchObject({ soundId: 'air_raid' });
  });

  it('rings in the background before the notification permission is known', async () => {
    const { stores, phone, pushChannel } = await createPairedApp({
      phone: { isForeground: false },
    });
    jest
      .spyOn(stores.services.notifier, 'getPermission')
      .mockReturnValue(new Promise(() => {}));
    runInAction(() => (stores.phone.notificationPermission = null));

    await pushChannel.deliverMessage(buildAlarmMessage());

    expect(phone.output.playback).not.toBeNull();
  });

  it('only notifies for a device set to "Notifies me"', async () => {
    const { stores, phone, pushChannel, notifier } = await createPairedApp({
      alertPriority: 'normal',
    });

    await pushChannel.deliverMessage(buildLiveAlarmMessage());

    expect(notifier.displayedNotifications).toMatchObject([
      { style: { type: 'standard', sound: true } },
    ]);
    expect(phone.output.playback).toBeNull();
    expect(stores.ui.navigationTarget).toBeNull();
  });

  it('keeps its notification while many others replace each other', async () => {
    const { stores, server, pushChannel, notifier } = await createPairedApp();
    await pushChannel.deliverMessage(buildAlarmMessage());

    for (let index = 0; index < 30; index += 1) {
      stores.eventReporter.reportEvent({
        type: 'device',
        serverId: server.id,
        title: 'Upkeep is running low',
        message: '',
      });
    }

    expect(notifier.visibleNotifications).toHaveLength(17);
    expect(notifier.visibleNotifications[0].title).toBe('Roof');
  });

  it("stays within Android's notification limit after many unanswered raids", async () => {
    const { scheduler, pushChannel, notifier, advanceTime } =
      await createPairedApp({ phone: { hasNetwork: false } });

    for (let index = 0; index < 20; index += 1) {
      await advanceTime(10 * MINUTE_MS);
      await pushChannel.deliverMessage(
        buildAlarmMessage({ occurredAt: scheduler.getTime() }),
      );
    }

    // Android adds a group summary to the notification of each raid.
    expect(notifier.visibleNotifications).toHaveLength(8);
    expect(notifier.visibleNotifications.at(-1).timestamp).toBe(
      scheduler.getTime(),
    );
  });

  it('holds a wake lock while it is processed', async () => {
    const { app, pushChannel } = await createPairedApp();
    const acquireWakeLock = jest.spyOn(
      app.services.backgroundService,
      'acquireWakeLock',
    );

    await pushChannel.deliverMessage(buildAlarmMessage());

    expect(acquireWakeLock).toHaveBeenCalledTimes(1);
  });

  it('is not interrupted by a sound preview', async () => {
    const { stores, phone, pushChannel } = await createPairedApp();
    await pushChannel.deliverMessage(buildAlarmMessage());

    stores.playback.startSoundPreview('bell');
    stores.playback.stopSoundPreview();

    expect(phone.output.playback).toMatchObject({ soundId: 'air_raid' });
  });
});

describe('when the process ends during a raid alert', () => {
  async function restartAfter(performAction) {
    const firstRun = await createPairedApp({ phone: { isForeground: false } });
    await firstRun.pushChannel.deliverMessage(buildAlarmMessage());
    performAction(firstRun);
    await firstRun.waitUntilIdle();
    return firstRun.restartApp();
  }

  it('resumes playback for the rest of the 10 minutes after the restart', async () => {
    const { phone, notifier } = await restartAfter(({ scheduler }) =>
      scheduler.skipTime(MINUTE_MS),
    );

    expect(phone.output.playback).toMatchObject({
      maxDurationMs: 9 * MINUTE_MS,
    });
    expect(notifier.displayedNotifications).toMatchObject([{ title: 'Roof' }]);
  });

  it.each([
    [
      '10 minutes have passed',
      ({ scheduler }) => scheduler.skipTime(10 * MINUTE_MS),
    ],
    [
      'the player had stopped it',
      ({ stores }) => stores.playback.stopAllPlayback(),
    ],
  ])('stays silent if %s', async (_, performAction) => {
    const { phone } = await restartAfter(performAction);

    expect(phone.output.playback).toBeNull();
  });
});

describe('without the notification permission', () => {
  const createDeniedApp = (isForeground) =>
    createPairedApp({ phone: { allowsNotifications: false, isForeground } });

  it('stores a background alarm and starts no sound that cannot be stopped', async () => {
    const { phone, backend, getEvents } = await createDeniedApp(false);

    backend.emitAlarm();

    expect(await getEvents()).toHaveLength(1);
    expect(phone.output.playback).toBeNull();
  });

  it('starts playback in the foreground', async () => {
    const { phone, pushChannel } = await createDeniedApp(true);

    await pushChannel.deliverMessage(buildAlarmMessage());

    expect(phone.output.playback).not.toBeNull();
  });

  it('starts playback after the player granted it and did not return to the app', async () => {
    const { phone, backend, waitUntilIdle } = await createDeniedApp(false);
    phone.updateSettings({ allowsNotifications: true });

    backend.emitAlarm();
    await waitUntilIdle();

    expect(phone.output.playback).not.toBeNull();
  });
});

describe('a test alert', () => {
  it('starts playback without an event or a raid', async () => {
    const { stores, phone, getEvents } = await createSignedInApp();

    stores.playback.showTestAlert('Test', 'Message');

    expect(phone.output.playback).not.toBeNull();
    expect([...(await getEvents(null)), ...stores.raids.allRaids]).toEqual([]);
  });

  it("ends with its notification's Stop", async () => {
    const { stores, phone, notifier } = await createSignedInApp();
    stores.playback.showTestAlert('Test', 'Message');

    await notifier.sendInteraction(notifier.visibleNotifications[0], 'silence');

    expect(phone.output.playback).toBeNull();
    expect(stores.playback.testAlert).toBeNull();
  });

  it('does not stop a raid that began during it', async () => {
    const { stores, phone, pushChannel } = await createSignedInApp();
    stores.playback.showTestAlert('Test', 'Message');
    await pushChannel.deliverMessage(buildAlarmMessage());

    stores.playback.closeTestAlert();

    expect(phone.output.playback).not.toBeNull();
  });

  it('turns the light off and explains it if the camera permission was revoked', async () => {
    const { stores, phone, waitUntilIdle } = await createSignedInApp();
    await stores.alertSettings.setFlashLight(true);
    phone.updateSettings({ allowsCamera: false });

    stores.playback.showTestAlert('Test', 'Message');
    await waitUntilIdle();

    expect(stores.alertSettings.settings.flashLight).toBe(false);
    expect(stores.alertSettings.wasCameraDenied).toBe(true);
  });
});

describe('the flashing light', () => {
  it('turns itself off when the camera permission is denied', async () => {
    const { stores } = await createSignedInApp({
      phone: { allowsCamera: false },
    });

    await stores.alertSettings.setFlashLight(true);

    expect(stores.alertSettings.settings.flashLight).toBe(false);
    expect(stores.alertSettings.wasCameraDenied).toBe(true);
  });

  it('ends when the alert is opened', async () => {
    const { stores, phone, backend, notifier, advanceTime } =
      await createSignedInApp();
    await stores.alertSettings.setFlashLight(true);
    backend.emitAlarm();
    await advanceTime(500);

    await notifier.sendInteraction(notifier.visibleNotifications[0], 'press');
    await advanceTime(500);

    expect(phone.output.isTorchLit).toBe(false);
  });
});
