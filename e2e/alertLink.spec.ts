import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from './support/fixtures';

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
