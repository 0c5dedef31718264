import { MAX_DEVICE_NAME_LENGTH } from '@breachbell/domain';
import { screen } from '@testing-library/react-native';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildLiveAlarmMessage, START_TIME } from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

async function openDevice(deviceFields) {
  const testApp = await createPairedApp(deviceFields);
  return renderApp(testApp, testApp.server.name, 'Devices', 'Smart Alarm');
}

async function renameDevice(name) {
  const { pressText, stores, device } = await openDevice();
  await pressText('Rename');
  typeText('Name', name);
  await pressText('Save');
  return stores.devices.findDevice(device.id);
}

it.each([
  ['an empty name', '', /must not be empty/],
  ['a name of spaces and controls', ' \n\0', /must not be empty/],
  [
    'an overlong name',
    'x'.repeat(MAX_DEVICE_NAME_LENGTH + 1),
    /at most \d+ characters/,
  ],
])('rejects %s and says why', async (_, name, expectedError) => {
  const device = await renameDevice(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(device.name).toBe('Smart Alarm');
});

it('counts an emoji sequence in a name as one character', async () => {
  const name = '👨‍👩‍👧'.repeat(MAX_DEVICE_NAME_LENGTH);

  expect(await renameDevice(name)).toMatchObject({ name });
});

it.each([
  ['Mute for 1 hour', 'Muted until 05:00'],
  ['Mute for 8 hours', 'Muted until 12:00'],
  ['Mute until I unmute it', 'Muted until you unmute it'],
])('says when "%s" ends', async (option, expectedText) => {
  const { pressText } = await openDevice();

  await pressText(option);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['Unmute', { muted: true }, 'alarm'],
  ['Notifies me', {}, 'standard'],
  ['Wakes me', { alertPriority: 'normal' }, 'alarm'],
])('applies "%s" to the next alarm', async (option, deviceFields, type) => {
  const { pressText, deliverMessage, notifier } =
    await openDevice(deviceFields);

  await pressText(option);
  await deliverMessage(buildLiveAlarmMessage());

  expect(notifier.displayedNotifications).toMatchObject([{ style: { type } }]);
});

it('notifies under the new name after a rename', async () => {
  const { pressText, performAction, game, device, notifier } =
    await openDevice();
  await pressText('Rename');
  typeText('Name', '  Ядро 🔥 ');
  await pressText('Save');

  await performAction(() => game.triggerAlarm(device.entityId));

  expect(notifier.displayedNotifications).toMatchObject([{ title: 'Ядро 🔥' }]);
});

it('removes the device after a confirmation', async () => {
  const { pressText } = await openDevice();

  await pressText('Remove device', 'Remove');

  expect(screen.getByText('No devices yet.')).toBeVisible();
});

it("lists a tool cupboard's slots and upkeep", async () => {
  const testApp = await createPairedApp();
  testApp.game.updateEntity('50', {
    items: [{ itemId: 1, quantity: 1 }],
    capacity: 29,
    protectionExpiry: (START_TIME + 30.5 * HOUR_MS) / SECOND_MS,
  });
  await testApp.pairDevice({
    entityId: '50',
    type: 'storage',
    name: 'Cupboard',
  });

  await renderApp(testApp, testApp.server.name, 'Devices');

  expect(screen.getByText(/1 of 29 slots/)).toBeVisible();
  expect(screen.getByText(/1 day 6 h of upkeep/)).toBeVisible();
});

it('offers Back when its device has been cleared', async () => {
  const { stores, device, performAction, pressButton } = await openDevice();
  await performAction(() => stores.devices.removeDevices([device]));
  expect(screen.getByText('This device is gone.')).toBeVisible();

  await pressButton('Back');

  expect(screen.getByText('No devices yet.')).toBeVisible();
});
