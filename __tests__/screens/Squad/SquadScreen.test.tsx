import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import { buildSquad, START_TIME } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

async function openSquad(squadFields) {
  const testApp = await createSignedInApp();
  testApp.backend.updateSquad({ squad: { ...buildSquad(), ...squadFields } });
  await testApp.waitUntilIdle();
  return renderApp(testApp, 'Account', 'Squad');
}

it('shares an invitation with the code', async () => {
  const { pressText, phone } = await openSquad();

  await pressText('Invite a teammate');

  expect(phone.output.clipboardText).toMatch(/Night Shift.*ABCD-2345-EFGH/);
});

it('replaces an expired code before sharing it', async () => {
  const { pressText, phone } = await openSquad({
    inviteCodeExpiresAt: START_TIME,
  });

  await pressText('Invite a teammate');

  expect(phone.output.clipboardText).toContain('ZYXW-9876-TSRQ');
});

it('leaves the squad after a confirmation', async () => {
  const { pressText } = await openSquad();

  await pressText('Leave squad', 'Leave');

  expect(screen.getByText('Create a squad')).toBeVisible();
});

it('says why leaving failed while the backend is unreachable', async () => {
  const { performAction, pressText, backend } = await openSquad();
  await performAction(() => backend.setReachable(false));

  await pressText('Leave squad', 'Leave');

  expect(screen.getByText(/Can't reach Breachbell/)).toBeOnTheScreen();
});
