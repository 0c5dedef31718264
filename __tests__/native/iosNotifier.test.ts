import { Linking } from 'react-native';
import { createIosNotifier } from '../../src/native/iosNotifier';
import {
  buildNotification,
  displayedById,
  notifeeModule,
} from './support/notifications';

const actions = [{ id: 'silence', label: 'Silence' }];

async function displayNotification(overrides, notifier = createIosNotifier()) {
  await notifier.displayNotification(buildNotification(overrides));
  return displayedById.get('event-1');
}

function findCategory(categoryId) {
  const [categories] = notifeeModule.setNotificationCategories.mock.lastCall;
  return categories.find(({ id }) => id === categoryId);
}

it('passes the texts and the target unchanged', async () => {
  expect(
    await displayNotification({ title: 'A <3 B', subtitle: 'EU Main' }),
  ).toMatchObject({
    title: 'A <3 B',
    subtitle: 'EU Main',
    body: 'Your base is under attack',
    data: { type: 'raid', raidId: 'raid-1' },
  });
});

it('groups notifications by raid', async () => {
  expect((await displayNotification()).ios.threadId).toBe('raid-1');
});

it('registers actions that do not open the app', async () => {
  const { ios } = await displayNotification({ actions });

  expect(findCategory(ios.categoryId).actions).toMatchObject([
    { id: 'silence', title: 'Silence', foreground: false },
  ]);
});

it('keeps the category of an earlier notification', async () => {
  const notifier = createIosNotifier();
  const { ios } = await displayNotification({ actions }, notifier);

  await displayNotification({ id: 'event-2' }, notifier);

  expect(findCategory(ios.categoryId)).toBeDefined();
});

it('plays the alarm sound only outside the foreground', async () => {
  expect((await displayNotification()).ios).toMatchObject({
    sound: 'air_raid.wav',
    foregroundPresentationOptions: { sound: false, banner: true },
  });
});

it('plays the alarm sound in the foreground if the player failed', async () => {
  const style = { type: 'alarm', soundId: 'bell', playsOwnSound: true };

  expect((await displayNotification({ style })).ios).toMatchObject({
    sound: 'bell.wav',
    foregroundPresentationOptions: { sound: true },
  });
});

it.each([
  ['alarm', { type: 'raid', raidId: 'raid-1' }, 'timeSensitive'],
  ['standard', { type: 'keepAwake' }, 'timeSensitive'],
  ['standard', { type: 'servers' }, 'active'],
])('gives the style %s for %j the level %s', async (type, target, expected) => {
  const style = { type, soundId: null };

  const { ios } = await displayNotification({ style, target });

  expect(ios.interruptionLevel).toBe(expected);
});

it.each([
  [{ type: 'alarm', soundId: null }, undefined],
  [{ type: 'standard', sound: false, vibration: true }, undefined],
  [{ type: 'standard', sound: true, vibration: true }, 'default'],
])('gives the style %j the sound %s', async (style, expected) => {
  expect((await displayNotification({ style })).ios.sound).toBe(expected);
});

it('updates the text without a sound', async () => {
  await displayNotification();

  const { title, ios } = await displayNotification({
    title: 'Roof',
    isUpdate: true,
  });

  expect(title).toBe('Roof');
  expect(ios.interruptionLevel).toBe('passive');
  expect(ios.sound).toBeUndefined();
});

it('does not restore a dismissed notification for an update', async () => {
  expect(await displayNotification({ isUpdate: true })).toBeUndefined();
});

it("opens the app's page in Settings", async () => {
  await createIosNotifier().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('cancels a notification that is still being displayed', async () => {
  const notifier = createIosNotifier();

  await Promise.all([
    displayNotification({}, notifier),
    notifier.cancelNotifications(['event-1']),
  ]);

  expect(displayedById.size).toBe(0);
});

it('displays a notification after the previous one failed', async () => {
  const notifier = createIosNotifier();
  await expect(displayNotification({ id: '' }, notifier)).rejects.toThrow();

  expect(await displayNotification({}, notifier)).toBeDefined();
});
