import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createKeepAwakeApp } from './support';

describe.each(['backend', 'companion'])('a locked iPhone, via %s', (route) => {
  it('rings over the sleep sound, with the answer buttons', async () => {
    const { phone, notifier, game, device, updatePhone, advanceTime } =
      await createKeepAwakeApp('rain', { route });
    await updatePhone({ isForeground: false });
    await advanceTime(5 * MINUTE_MS);

    game.triggerAlarm(device.entityId);
    await advanceTime(0);

    expect(phone.audio.loops).toMatchObject({
      ambient: { soundId: 'rain' },
      alarm: { soundId: 'air_raid' },
    });
    expect(notifier.displayedNotifications).toHaveLength(1);
    expect(notifier.displayedNotifications[0].actions).toContainEqual(
      expect.objectContaining({ id: 'confirmed' }),
    );
  });

  it('is suspended without a sleep sound', async () => {
    const { phone, game, device, updatePhone, advanceTime } =
      await createKeepAwakeApp(null, { route });
    await updatePhone({ isForeground: false });

    game.triggerAlarm(device.entityId);
    await advanceTime(5 * MINUTE_MS);

    expect(phone.audio.isPlaying).toBe(false);
  });

  it('reconnects and rings after a long call', async () => {
    const { phone, game, device, updatePhone, advanceTime } =
      await createKeepAwakeApp('fan', { route });
    await updatePhone({ isForeground: false });
    await updatePhone({ isInCall: true });
    await advanceTime(5 * MINUTE_MS);
    await updatePhone({ isInCall: false });

    game.triggerAlarm(device.entityId);
    await advanceTime(0);

    expect(phone.audio.loops.alarm).toBeDefined();
  });
});

it('rings on reopening for an alarm during a suspension', async () => {
  const { phone, game, device, updatePhone, advanceTime } =
    await createKeepAwakeApp(null);
  await updatePhone({ isForeground: false });
  game.triggerAlarm(device.entityId);
  await advanceTime(MINUTE_MS);

  await updatePhone({ isForeground: true });

  expect(phone.audio.loops.alarm).toBeDefined();
});

it('keeps its sockets when a phone with a sleep sound is unlocked', async () => {
  const { backend, updatePhone } = await createKeepAwakeApp('rain');
  const handshakeCount = backend.handshakes.length;

  await updatePhone({ isForeground: false });
  await updatePhone({ isForeground: true });

  expect(backend.handshakes).toHaveLength(handshakeCount);
});

it('keeps the sleep sound audible at the lowest volume', async () => {
  const { stores, phone } = await createKeepAwakeApp('rain');

  stores.keepAwake.updateSettings({ ambientVolume: 0 });

  expect(phone.audio.loops.ambient.gain).toBe(0.04);
});

it('remembers the sound after a restart, but waits to be started', async () => {
  const { restartApp } = await createKeepAwakeApp('fan');

  const { stores, phone } = await restartApp();
  expect(phone.audio.isPlaying).toBe(false);

  stores.keepAwake.setActive(true);
  expect(phone.audio.loops.ambient.soundId).toBe('fan');
});

it('ends on signing out', async () => {
  const { app, phone } = await createKeepAwakeApp('rain');

  await app.signOut();

  expect(phone.audio.isPlaying).toBe(false);
  expect(phone.output.isKeptAwake).toBe(false);
});

describe('an alarm that fails to play', () => {
  async function triggerAlarmDuringCall() {
    const testApp = await createKeepAwakeApp(null);
    await testApp.updatePhone({ isInCall: true });
    testApp.game.triggerAlarm(testApp.device.entityId);
    await testApp.advanceTime(0);
    return testApp;
  }

  function listSoundingNotifications({ displayedNotifications }) {
    return displayedNotifications.filter(({ style }) => style.playsOwnSound);
  }

  it('sounds through its one notification, every 5 s', async () => {
    const { notifier, advanceTime } = await triggerAlarmDuringCall();

    await advanceTime(12 * SECOND_MS);

    expect(listSoundingNotifications(notifier)).toHaveLength(3);
    expect(notifier.visibleNotifications).toHaveLength(1);
  });

  it('takes over from the notification once it plays', async () => {
    const { phone, notifier, updatePhone, advanceTime } =
      await triggerAlarmDuringCall();

    await updatePhone({ isInCall: false });
    await advanceTime(12 * SECOND_MS);

    expect(phone.audio.loops.alarm).toBeDefined();
    expect(listSoundingNotifications(notifier)).toHaveLength(1);
  });
});
