import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
  GAME_SERVERS,
} from '../../../test/factories';
import { renderApp } from '../support/renderApp';

/** Its alarm only notifies, so that the Raid screen stays closed. */
async function createAppWithAlarms() {
  const testApp = await createPairedApp({ alertPriority: 'normal' });
  await testApp.pushChannel.deliverMessage(
    buildAlarmMessage({ title: 'Roof' }),
  );
  await testApp.pushChannel.deliverMessage(
    buildAlarmMessage({ title: 'Gate' }),
  );
  // A push waits this long for the broadcast that names its device.
  await testApp.advanceTime(3 * SECOND_MS);
  return testApp;
}

it("shows an event's title, time, message, server and device", async () => {
  const testApp = await createPairedApp({ alertPriority: 'normal' });
  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
  await testApp.pushChannel.deliverMessage(buildAlarmMessage());

  await renderApp(testApp, 'History');

  expect(screen.getByRole('listitem', { name: /Roof/ })).toHaveTextContent(
    /Roof.*04:00.*Your base is under attack!.*Ironwood EU Main · Roof/,
  );
});

it('deletes one entry through its accessibility action', async () => {
  const { performAction } = await renderApp(
    await createAppWithAlarms(),
    'History',
  );
  const entry = screen.getByRole('listitem', { name: /Roof/ });
  const { name: actionName } = entry.props.accessibilityActions.find(
    ({ label }) => label === 'Delete',
  );

  await performAction(() =>
    fireEvent(entry, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(screen.queryByText('Roof')).toBeNull();
  expect(screen.getByText('Gate')).toBeOnTheScreen();
});

it('suggests another filter when none of the events match', async () => {
  await renderApp(await createAppWithAlarms(), 'History', 'Connection');

  expect(screen.getByText('Nothing matches.')).toBeVisible();
});

it("keeps other servers' events when one server's History is cleared", async () => {
  const testApp = await createAppWithAlarms();
  const otherServer = await testApp.pairServer(GAME_SERVERS.other);

  await renderApp(
    testApp,
    testApp.server.name,
    'History',
    'Clear all',
    'Clear',
  );

  expect(await testApp.getEvents(null)).toMatchObject([
    { serverId: otherServer.id },
  ]);
});

it('clears only the events that the filter shows, and says so', async () => {
  const { pressText, getEvents } = await renderApp(
    await createAppWithAlarms(),
    'History',
    'Raids',
    'Clear all',
  );
  expect(screen.getByText(/what is shown: 2 raid events/)).toBeOnTheScreen();

  await pressText('Clear');

  expect(await getEvents('raid')).toEqual([]);
  expect(await getEvents('pairing')).not.toEqual([]);
});

it.each([
  ['Pairing', 2],
  ['Raids', 0],
])(
  'after a visit with the filter %s, has %d unread alarms',
  async (filterLabel, expectedCount) => {
    const { stores } = await renderApp(
      await createAppWithAlarms(),
      'History',
      filterLabel,
      'Servers',
    );

    expect(stores.history.getUnreadCount(null)).toBe(expectedCount);
  },
);

it('opens an event with its day and its whole title', async () => {
  await renderApp(await createAppWithAlarms(), 'History', 'Roof');

  expect(
    screen.getByRole('heading', { name: 'Roof' }).props.numberOfLines,
  ).toBeUndefined();
  expect(screen.getByText('Today, 04:00')).toBeOnTheScreen();
});

it('deletes an opened event', async () => {
  const { getEvents } = await renderApp(
    await createAppWithAlarms(),
    'History',
    'Roof',
    'Delete event',
  );

  expect(await getEvents()).toMatchObject([{ title: 'Gate' }]);
});

it('lists only the events of the server that the filter names', async () => {
  const testApp = await createAppWithAlarms();
  await testApp.pairServer(GAME_SERVERS.other);
  const { pressElement } = await renderApp(testApp, 'History', 'All servers');

  await pressElement(
    screen.getByRole('radio', { name: GAME_SERVERS.other.name }),
  );

  expect(screen.getByRole('listitem')).toHaveTextContent(/Server paired/);
});

it('deletes nothing when "Clear all" is cancelled', async () => {
  const { getEvents } = await renderApp(
    await createAppWithAlarms(),
    'History',
    'Clear all',
    'Cancel',
  );

  expect(await getEvents()).toHaveLength(2);
});

it('marks unread alarms on the tab and in the list', async () => {
  const { pressText } = await renderApp(await createAppWithAlarms());
  expect(screen.getByLabelText(/^History/)).toHaveTextContent(/2/);

  await pressText('History');

  expect(screen.getAllByRole('listitem', { name: /^Unread/ })).toHaveLength(2);
});
