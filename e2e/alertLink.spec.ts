import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from './support/fixtures';
import { postWebhookAlarm } from './support/webhook';

const DOCUMENT_URL = new URL('../docs/backend.md', import.meta.url);

test.beforeEach(({ app }) => app.continueWithoutSteam());

test('the documented curl command starts playback', async ({ app }) => {
  const markdown = await readFile(DOCUMENT_URL, 'utf8');
  const [command] = /^curl [^`]*\$ALERT_LINK[^`]*/m.exec(markdown);
  // The command must address only this test's link.
  expect(command).not.toContain('://');
  const webhookUrl = await app.copyWebhookUrl();

  await promisify(exec)(command, {
    env: { PATH: process.env.PATH, ALERT_LINK: webhookUrl },
  });

  await app.expectRinging(true);
  const [{ title }] = await app.getNotifications();
  expect(command).toContain(title);
});

test('a test sent through the link alerts and stays out of History', async ({
  app,
}) => {
  await app.pressRow('Alert link');

  await app.pressButton('Send a test');

  await app.expectRinging(true);
  await app.pressButton('Stop');
  await app.goBack();
  await app.openTab('History');
  await expect(app.getHeading('All quiet.')).toBeVisible();
});

test('only the new link alerts after a replacement', async ({ app }) => {
  const oldUrl = await app.copyWebhookUrl();
  await app.pressRow('Alert link');

  await app.pressRow('Replace link');
  await app.confirmSheet('Replace');

  expect(await postWebhookAlarm(oldUrl, 'Old link')).toBe(404);
  await postWebhookAlarm(await app.getText(/^http/).textContent(), 'New link');
  await app.expectNotifications(['New link']);
});
