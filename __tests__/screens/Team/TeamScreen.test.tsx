import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { buildSquad, START_TIME } from '../../../test/factories';
import {
  buildMember,
  createMapApp,
  respondWithMoss,
} from '../../stores/map/support';
import { renderApp } from '../support/renderApp';

function openTeam(testApp) {
  return renderApp(testApp, testApp.server.name, 'Team');
}

it.each([
  [
    'a team of one',
    { teamInfo: { leaderSteamId: '0', members: [buildMember()] } },
  ],
  ['the error no_team', { error: { error: 'no_team' } }],
])('shows the solo state for %s', async (_, response) => {
  await openTeam(await createMapApp({ getTeamInfo: () => response }));

  expect(screen.getByText("You're playing solo.")).toBeVisible();
});

it('shows the time since the phone saw an offline member online', async () => {
  const testApp = await createMapApp({ getTeamInfo: respondWithMoss() });
  testApp.game.responders.getTeamInfo = respondWithMoss({ isOnline: false });
  await testApp.advanceTime(MINUTE_MS);

  await openTeam(testApp);

  expect(screen.getByText('G17 · Leader · Last seen 1 min ago')).toBeVisible();
});

it('gives a member at sea no grid cell', async () => {
  await openTeam(
    await createMapApp({ getTeamInfo: respondWithMoss({ x: -350 }) }),
  );

  expect(screen.getByText('Off the grid · Leader')).toBeVisible();
});

it('shows skeletons until the first team arrives', async () => {
  await openTeam(await createMapApp({ getTeamInfo: () => null }));

  expect(screen.getByRole('progressbar')).toBeVisible();
});

it('says that no team is saved when offline', async () => {
  const testApp = await createMapApp({ getTeamInfo: () => null });
  testApp.phone.updateSettings({ hasNetwork: false });

  await openTeam(testApp);

  expect(screen.getByText('No saved team yet.')).toBeVisible();
});

it.each([
  [
    { spawnTime: (START_TIME - 2 * HOUR_MS) / SECOND_MS },
    /G17.*Alive for 2 h.*Online/,
  ],
  [
    { isAlive: false, deathTime: (START_TIME - MINUTE_MS) / SECOND_MS },
    /G17.*Died 1 min ago.*Dead/,
  ],
  [{ isOnline: false }, /G17.*Not seen online yet.*Offline/],
])(
  'shows the grid cell and status of a member with %j',
  async (member, expectedText) => {
    await openTeam(
      await createMapApp({ getTeamInfo: respondWithMoss(member) }, 'companion'),
    );

    expect(screen.getByRole('button', { name: /^Moss/ })).toHaveTextContent(
      expectedText,
    );
  },
);

it('shows the saved team and its age after an offline start', async () => {
  const { server, restartApp } = await createMapApp({
    getTeamInfo: respondWithMoss(),
  });

  await openTeam(
    Object.assign(await restartApp({ hasNetwork: false }), { server }),
  );

  expect(screen.getByText('Offline · Saved today, 04:00')).toBeVisible();
  expect(screen.getByText('Moss')).toBeVisible();
});

it("shows the squad's invite code", async () => {
  const testApp = await createMapApp();
  testApp.backend.updateSquad({ squad: buildSquad() });
  const { pressText } = await openTeam(testApp);

  await pressText('Invite a teammate');

  expect(screen.getByText('ABCD-2345-EFGH')).toBeOnTheScreen();
});
