import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { createClient, expectError, sendRequest } from '../support/player';
import { createSquad } from '../support/squad';

const SIGNUP_KEY = 'Night Shift 2027';

const backend = setUpBackend({ SIGNUP_KEY });

function trySignUp(signupKey) {
  return sendRequest(backend, 'POST', '/auth/session', { body: { signupKey } });
}

async function createInviteCode() {
  const { body } = await trySignUp(SIGNUP_KEY);
  return (await createSquad(createClient(backend, body))).inviteCode;
}

describe('a backend with SIGNUP_KEY', () => {
  it('rejects a request without a body', async () => {
    const response = await sendRequest(backend, 'POST', '/auth/session');

    expectError(response, 403, { code: 'signupKeyRequired' });
  });

  it.each(['', 'Night Shift', 'ABCD-EFGH-JKMN'])(
    'rejects the key %j',
    async (signupKey) => {
      expectError(await trySignUp(signupKey), 403, { field: 'signupKey' });
    },
  );

  it.each([SIGNUP_KEY, '  night  SHIFT 2027\n'])(
    'accepts the key %j',
    async (signupKey) => {
      expect((await trySignUp(signupKey)).status).toBe(200);
    },
  );

  it('accepts a valid invite code as the key', async () => {
    const inviteCode = await createInviteCode();

    expect((await trySignUp(inviteCode.toLowerCase())).status).toBe(200);
  });

  it('rejects an expired invite code', async () => {
    const inviteCode = await createInviteCode();
    await backend.database.query(
      "update squads set invite_code_expires_at = now() - interval '1 s'",
    );

    expect((await trySignUp(inviteCode)).status).toBe(403);
  });

  it('logs neither the key nor an invite code', async () => {
    const inviteCode = await createInviteCode();
    await trySignUp(inviteCode);

    expect(backend.logLines.join()).not.toMatch(
      new RegExp(`${SIGNUP_KEY}|${inviteCode}`),
    );
  });
});

it('names the service and its API version in GET /health', async () => {
  expect((await sendRequest(backend, 'GET', '/health')).body).toEqual({
    status: 'ok',
    service: 'breachbell',
    apiVersion: 2,
  });
});

it('serves the invite page without a session', async () => {
  const response = await fetch(`${backend.url}/invite`);

  expect(await response.text()).toContain('Open in Breachbell');
});

it('takes an empty JSON body as a request without a key', async () => {
  const response = await sendRequest(backend, 'POST', '/auth/session', {
    headers: { 'Content-Type': 'application/json' },
  });

  expectError(response, 403, { code: 'signupKeyRequired' });
});
