import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

const FORWARDING_URL = 'https://push.example.com/secret-topic';

async function openForwarding() {
  return renderApp(await createSignedInApp(), 'Alerts', 'Forward raids');
}

async function saveUrl({ pressText }, url = FORWARDING_URL) {
  typeText('Address', url);
  await pressText('Save address');
}

it("shows only the host of a saved address, and a test's result", async () => {
  const testApp = await openForwarding();
  await saveUrl(testApp);

  await testApp.pressText('Send a test');

  expect(screen.getByText('push.example.com')).toBeVisible();
  expect(screen.getByText('Test delivered today, 04:00')).toBeVisible();
});

it('offers the form again after Remove', async () => {
  const testApp = await openForwarding();
  await saveUrl(testApp);

  await testApp.pressText('Remove address', 'Remove');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  expect(testApp.backend.account.forwarding).toBeNull();
});

it.each([
  [400, 'validationFailed', /starts with https/],
  [422, 'addressNotAllowed', /private network/],
  [503, 'databaseUnavailable', /having trouble/],
])('explains %i %s and keeps the text', async (status, code, explanation) => {
  const testApp = await openForwarding();
  testApp.backend.overrideRoute(
    'PUT /forwarding',
    buildErrorResponse(status, code),
  );

  await saveUrl(testApp);

  expect(screen.getByText(explanation)).toBeVisible();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(FORWARDING_URL);
});

it("rejects the player's own alert link", async () => {
  const testApp = await openForwarding();

  await saveUrl(testApp, testApp.stores.backendChannel.webhookUrl);

  expect(screen.getByText(/your own alert link/)).toBeVisible();
});
