import { startReceiver } from '../../server/test/support/receiver';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('Forward raids', async ({ app }) => {
  const receiver = await startReceiver({ status: 401 });
  const addressField = app.page.getByRole('textbox', { name: 'Address' });
  await app.signIn();
  await app.openTab('Alerts');
  await app.pressRow('Forward raids');
  await captureScreen(app, 'forwarding-empty');
  await addressField.fill('my topic');
  await app.pressButton('Save address');
  await expect(app.getText(/starts with https/)).toBeVisible();
  await captureScreen(app, 'forwarding-invalid');
  await addressField.fill(`http://push.localhost:${receiver.port}/raids`);
  await app.pressButton('Save address');
  await app.pressButton('Send a test');
  await expect(app.getText(/Error 401/)).toBeVisible();
  await captureScreen(app, 'forwarding-failed');
  receiver.status = 200;
  await app.pressButton('Send a test');
  await expect(app.getText(/Test delivered/)).toBeVisible();
  await captureScreen(app, 'forwarding');
  receiver.close();
});
