import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
} from '../../../test/factories';
import { renderApp } from '../support/renderApp';

describe('the "Alerts are off" banner', () => {
  it('links to the system settings while notifications are denied', async () => {
    const testApp = await createSignedInApp({
      phone: { allowsNotifications: false },
    });
    const { pressText, phone } = await renderApp(testApp);
    expect(screen.getByText('Alerts are off')).toBeVisible();

    await pressText('Open settings');

    expect(phone.settings.allowsNotifications).toBe(true);
  });

  it.each([
    ['appears', false, 1],
    ['disappears', true, 0],
  ])(
    '%s on returning from the system settings',
    async (_, allowsNotifications, expectedCount) => {
      const testApp = await createSignedInApp({
        phone: {
          allowsNotifications: !allowsNotifications,
          isForeground: false,
        },
      });
      const { performAction, phone } = await renderApp(testApp);

      await performAction(() =>
        phone.updateSettings({ allowsNotifications, isForeground: true }),
      );

      expect(screen.queryAllByText('Alerts are off')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the damaged-data banner', () => {
  async function restartWithHistory(text) {
    const { storage, restartApp } = await createPairedApp();
    const keys = await storage.getAllKeys();
    storage.items.set(
      keys.find((key) => key.includes('/history/')),
      text,
    );
    return renderApp(await restartApp());
  }

  it.each([
    ['empty', ''],
    ['NUL bytes', '\0'.repeat(64)],
    ['truncated', '{"events":['],
  ])('appears when the stored History is %s', async (_, text) => {
    await restartWithHistory(text);

    expect(screen.getByText('Some saved data was damaged')).toBeVisible();
  });

  it('does not return after it was acknowledged', async () => {
    const { pressText, restartApp } = await restartWithHistory('');

    await pressText('OK');
    await screen.unmountAsync();
    await renderApp(await restartApp());

    expect(screen.getByText('Ironwood EU Main')).toBeVisible();
    expect(screen.queryByText('Some saved data was damaged')).toBeNull();
  });
});

describe('a deferred check for pairing requests', () => {
  async function requestCheck() {
    const view = await renderApp(await createSignedInApp());
    await view.pressButton('Check for pairing requests');
    return view;
  }

  it('counts down', async () => {
    await requestCheck();

    expect(screen.getByText(/Checking in \d+ s\./)).toBeVisible();
  });

  it('shows its result once it has run', async () => {
    const { advanceTime, performAction } = await requestCheck();

    await performAction(() => advanceTime(20_000));

    expect(screen.getByText(/^Checked just now/)).toBeVisible();
  });
});

it("lists a server's name, last alarm time and connection state", async () => {
  const { deliverMessage } = await renderApp(
    await createPairedApp({ alertPriority: 'normal' }),
  );

  await deliverMessage(buildLiveAlarmMessage());

  expect(
    screen.getByRole('button', { name: 'Ironwood EU Main' }),
  ).toHaveTextContent(/Last alarm.*04:00.*Live/);
});

it("lets the player turn off an unpaired server's alarms", async () => {
  const { deliverMessage, pressButton, pressText, notifier } = await renderApp(
    await createSignedInApp(),
  );
  await deliverMessage(buildAlarmMessage({ title: 'Roof' }));
  await pressButton('Close');

  await pressText('Ironwood EU Main');
  await deliverMessage(buildAlarmMessage({ title: 'Gate' }));

  expect(notifier.displayedNotifications).toMatchObject([{ title: 'Roof' }]);
});

it('reports a full disk until it has space again', async () => {
  const { storage, performAction, advanceTime, stores, server } =
    await renderApp(await createPairedApp());
  storage.isFull = true;

  await performAction(() =>
    stores.servers.setConnectionEnabled(server.id, false),
  );
  expect(screen.getByText("Can't save on this phone")).toBeVisible();

  storage.isFull = false;
  await performAction(() => advanceTime(MINUTE_MS));
  expect(screen.queryByText("Can't save on this phone")).toBeNull();
});

it('shows an active raid in place of the verdict', async () => {
  const { deliverMessage, pressButton } = await renderApp(
    await createPairedApp(),
  );

  await deliverMessage(buildLiveAlarmMessage());
  await pressButton('Close');

  expect(screen.getByText('Raid on Ironwood EU Main')).toBeVisible();
  expect(screen.queryByText('Ready to wake you')).toBeNull();
});
