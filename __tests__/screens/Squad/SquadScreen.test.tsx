import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import {
  buildAlarmSource,
  buildErrorResponse,
  buildSquad,
  START_TIME,
} from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

async function openSquad(squadFields) {
  const testApp = await createSignedInApp();
  testApp.backend.updateSquad({ squad: { ...buildSquad(), ...squadFields } });
  await testApp.waitUntilIdle();
  return renderApp(testApp, 'Squad');
}

it('shares an invitation with the code', async () => {
  const { pressText, phone } = await openSquad();

  await pressText('Invite', 'Share link');

  expect(phone.output.clipboardText).toMatch(/Night Shift.*ABCD-?2345-?EFGH/);
});

it('offers to replace an expired code', async () => {
  const { pressText, phone } = await openSquad({
    inviteCodeExpiresAt: START_TIME,
  });

  await pressText('Invite', 'Make a new invite', 'Share link');

  expect(phone.output.clipboardText).toMatch(/ZYXW-?9876-?TSRQ/);
});

it('leaves the squad after a confirmation', async () => {
  const { pressText, pressButton } = await openSquad();
  await pressButton('Squad settings');

  await pressText('Leave squad', 'Leave');

  expect(screen.getByText('Create a squad')).toBeVisible();
});

it('says why leaving failed while the backend is unreachable', async () => {
  const { performAction, pressText, pressButton, backend } = await openSquad();
  await pressButton('Squad settings');
  await performAction(() => backend.setReachable(false));

  await pressText('Leave squad', 'Leave');

  expect(screen.getByText(/Can't reach Breachbell/)).toBeOnTheScreen();
});

it("follows a change of a teammate's status", async () => {
  const { performAction, backend } = await openSquad();
  const members = backend.squad.members.map((member) => ({
    ...member,
    isConnected: true,
    readinessCode: member.isSelf ? 'ready' : 'soundOff',
  }));

  await performAction(() => {
    backend.squadStatus = { members, alarmSources: [buildAlarmSource()] };
    backend.account.emit('squad', { change: 'status' });
  });

  expect(screen.getByText('1 of 2 will wake up')).toBeVisible();
  expect(screen.getByText('Sound is off')).toBeVisible();
});

it('renames the player', async () => {
  const { pressButton } = await openSquad();
  await pressButton('Squad settings');
  await pressButton('Change your name');

  typeText('Your name', 'Raven');
  await pressButton('Save');

  expect(screen.getByText('Raven')).toBeVisible();
});

it('says that a name is taken', async () => {
  const { pressButton, backend } = await openSquad();
  backend.overrideRoute(
    'PATCH /squad/members/me',
    buildErrorResponse(409, 'displayNameTaken'),
  );
  await pressButton('Squad settings');
  await pressButton('Change your name');

  typeText('Your name', 'moss');
  await pressButton('Save');

  expect(screen.getByText(/already has that name/)).toBeOnTheScreen();
});

it('closes the settings of a removed member, and says why', async () => {
  const { performAction, pressButton, backend } = await openSquad();
  await pressButton('Squad settings');

  await performAction(() => backend.updateSquad({ squad: null }));

  expect(screen.getByText("You're no longer in Night Shift")).toBeVisible();
});

describe("a squad that has only a teammate's alert link", () => {
  async function openSquadWithWebhook() {
    const testApp = await openSquad();
    const { performAction, backend } = testApp;
    const members = backend.squad.members.map((member) => ({
      ...member,
      isConnected: true,
      readinessCode: 'ready',
      hasSharedWebhook: !member.isSelf,
    }));
    await performAction(() =>
      backend.updateSquad({ squadStatus: { members, alarmSources: [] } }),
    );
    return testApp;
  }

  it('lists the link', async () => {
    await openSquadWithWebhook();

    expect(screen.getByText("Moss's alert link")).toBeVisible();
  });

  it('is named as the only sender in Readiness', async () => {
    const { pressText } = await openSquadWithWebhook();

    await pressText('Alerts', 'Readiness check');

    expect(screen.getByText('Only an alert link')).toBeVisible();
  });
});
