import { screen } from '@testing-library/react-native';
import { createPairedApp } from '../../../test/createTestApp';
import { buildSquad, buildSquadRaid } from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

const REPORT_ROUTE = 'PATCH /squad/raids/raid-1/members/me';

async function answerRaid({ teammates, switches = [] } = {}) {
  const testApp = await createPairedApp();
  for (const [index, fields] of switches.entries()) {
    const entityId = String(50 + index);
    await testApp.pairDevice({ entityId, type: 'switch', ...fields });
  }
  testApp.backend.updateSquad({
    squad: buildSquad(),
    squadRaids: [buildSquadRaid({ teammates })],
  });
  testApp.game.triggerAlarm(testApp.device.entityId);
  await testApp.waitUntilIdle();
  return renderApp(testApp, "It's real, I'm on it");
}

it('turns on the pinned switches, and only on a tap', async () => {
  const { pressText, stores, server } = await answerRaid({
    switches: [
      { name: 'Turrets', isPinned: true },
      { name: 'Doors', isPinned: true },
      { name: 'Lights' },
    ],
  });
  const listActiveNames = () =>
    stores.devices
      .getActiveDevices(server.id)
      .filter(({ type, lastValue }) => type === 'switch' && lastValue)
      .map(({ name }) => name);
  expect(listActiveNames()).toEqual([]);

  await pressText('Turn all on');

  expect(listActiveNames()).toEqual(['Turrets', 'Doors']);
});

it('rings the teammate whose phone made no sound', async () => {
  const { pressButton, backend } = await answerRaid({
    teammates: [{ alertOutcome: 'silent' }],
  });
  expect(screen.getByText('Shown without sound')).toBeVisible();

  await pressButton('Ring Moss');

  expect(
    backend.getRequests('POST /squad/raids/raid-1/members/member-1/resend'),
  ).toHaveLength(1);
});

it('says that ringing one teammate delays ringing another', async () => {
  await answerRaid({ teammates: [{}, { displayName: 'Kestrel' }] });

  expect(screen.getByText(/one Ring a minute, whoever gets it/)).toBeVisible();
});

it('sends a note', async () => {
  const { pressButton, backend } = await answerRaid();

  typeText('Note for the squad', 'North side');
  await pressButton('Send the note');

  expect(backend.getRequests(REPORT_ROUTE).at(-1).body).toEqual({
    note: 'North side',
  });
});

it('asks before it closes over an unsent note', async () => {
  const { pressButton } = await answerRaid();

  typeText('Note for the squad', 'North side');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps a note that could not be sent', async () => {
  const { pressButton, performAction, backend } = await answerRaid();
  await performAction(() => backend.setReachable(false));

  typeText('Note for the squad', 'North side');
  await pressButton('Send the note');

  expect(screen.getByText(/Can't reach Breachbell/)).toBeVisible();
  expect(screen.getByDisplayValue('North side')).toBeVisible();
});

it('changes the response', async () => {
  const { pressText } = await answerRaid();

  await pressText('On it · Change', "Can't come");

  expect(screen.getByText("Can't come · Change")).toBeVisible();
});

it('shares the timeline as text, with seconds', async () => {
  const { pressButton, phone } = await answerRaid();
  await pressButton('Timeline');

  await pressButton('Share the timeline');

  expect(phone.output.clipboardText.split('\n')).toEqual([
    expect.stringMatching(/^Raid on Ironwood EU Main, \d+ \w{3} \d{4}$/),
    expect.stringMatching(/^\d+:\d\d:\d\d .*Your alarm went off/),
    expect.stringMatching(/^\d+:\d\d:\d\d .*Rook · It's real, I'm on it$/),
  ]);
});
