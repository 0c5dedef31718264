import { APP_LINK_PREFIX } from '@breachbell/domain';
import { screen } from '@testing-library/react-native';
import { createPairedApp, createTestApp } from '../../../test/createTestApp';
import { buildErrorResponse, buildSquad } from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

const JOIN_ROUTE = 'POST /squad/members';
const OTHER_CODE = 'ZYXW-9876-TSRQ';

/** The link arrives before the first render, as it does on a cold start. */
function openInvitation(testApp, { backendUrl, inviteCode = OTHER_CODE } = {}) {
  const link = `${backendUrl ?? testApp.backend.url}/invite#${inviteCode}`;
  testApp.phone.links.openUrl(APP_LINK_PREFIX + encodeURIComponent(link));
  return renderApp(testApp);
}

async function submitName({ pressText }) {
  typeText('Your name', 'Kestrel');
  await pressText('Join squad');
}

async function createMember() {
  const testApp = await createPairedApp();
  testApp.backend.updateSquad({ squad: buildSquad() });
  await testApp.waitUntilIdle();
  return testApp;
}

describe('on a new phone', () => {
  it('names the service before sending it anything', async () => {
    const { backend } = await openInvitation(await createTestApp());

    expect(screen.getByText(backend.url)).toBeVisible();
    expect(backend.requests).toEqual([]);
  });

  it('signs in and joins with a name and one press', async () => {
    const testApp = await openInvitation(await createTestApp());

    await submitName(testApp);

    expect(testApp.stores.squad.squad.members[0].displayName).toBe('Kestrel');
  });

  it('offers the code as the key of a private service', async () => {
    const testApp = await openInvitation(await createTestApp());

    await submitName(testApp);

    expect(testApp.backend.getRequests('POST /auth/session')).toMatchObject([
      { body: { signupKey: 'ZYXW9876TSRQ' } },
    ]);
  });

  it('explains an expired code, and leaves no account behind', async () => {
    const testApp = await openInvitation(await createTestApp());
    const { app, backend, pressText } = testApp;
    backend.overrideRoute(
      JOIN_ROUTE,
      buildErrorResponse(404, 'invalidInviteCode'),
    );

    await submitName(testApp);
    expect(screen.getByText(/has expired/)).toBeVisible();
    await pressText('Cancel', 'Discard');

    expect([app.account, backend.accounts.length]).toEqual([null, 0]);
  });

  it('stays signed out after Cancel during a slow join', async () => {
    const testApp = await openInvitation(await createTestApp());
    const releaseRequests = testApp.backend.holdRoute(JOIN_ROUTE);
    await submitName(testApp);

    await testApp.pressText('Cancel', 'Discard');
    await testApp.performAction(releaseRequests);

    expect(testApp.app.account).toBeNull();
  });
});

describe('for a member of a squad', () => {
  it("recognises the squad's own invite", async () => {
    const { inviteCode, name } = buildSquad();

    await openInvitation(await createMember(), { inviteCode });

    expect(screen.getByText(`You're in ${name}`)).toBeVisible();
  });

  it('leaves the squad only after a confirmation', async () => {
    const testApp = await openInvitation(await createMember());
    await submitName(testApp);
    expect(testApp.backend.getRequests(JOIN_ROUTE)).toEqual([]);

    await testApp.pressText('Leave and join');

    expect(testApp.backend.getRequests(JOIN_ROUTE)).toMatchObject([
      { body: { shouldLeaveSquad: true } },
    ]);
  });

  describe('and an invite to another service', () => {
    async function submitOtherInvitation() {
      const testApp = await createMember();
      const backendUrl = testApp.backend.url.replace('127.0.0.1', 'localhost');
      await submitName(await openInvitation(testApp, { backendUrl }));
      return Object.assign(testApp, { backendUrl });
    }

    it('moves only after a confirmation', async () => {
      const { app, backend, backendUrl, pressText } =
        await submitOtherInvitation();
      expect(app.signIn.backendUrl).toBe(backend.url);

      await pressText('Move and join');

      expect(app.signIn.backendUrl).toBe(backendUrl);
    });

    it('stays if the join fails', async () => {
      const { app, backend, pressText } = await submitOtherInvitation();
      backend.overrideRoute(JOIN_ROUTE, buildErrorResponse(409, 'squadFull'));

      await pressText('Move and join');

      expect(app.signIn.backendUrl).toBe(backend.url);
    });
  });
});

it('says so when a link has no code', async () => {
  await openInvitation(await createTestApp(), { inviteCode: '' });

  expect(screen.getByText(/invite link doesn't work/)).toBeVisible();
});
