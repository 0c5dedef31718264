import { describeBackendError } from '../../../src/services/api/describeBackendError';
import { createSignedInApp } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/factories';

async function getJoinError(response) {
  const { stores, backend } = await createSignedInApp();
  backend.overrideRoute('POST /squad/members', response);
  return stores.squad
    .joinSquad({ inviteCode: 'ABCD2345EFGH', displayName: 'Rook' })
    .catch((error) => error);
}

it.each([
  ['wrong or has expired', buildErrorResponse(404, 'invalidInviteCode')],
  [
    'Try again in 2 min',
    buildErrorResponse(429, 'rateLimited', { 'Retry-After': '120' }),
  ],
  ["That didn't work", buildErrorResponse(409, 'codeOfANewerBackend')],
  ["Can't reach Breachbell", { status: 502, body: 'Bad Gateway' }],
])('says "%s"', async (expectedText, response) => {
  expect(describeBackendError(await getJoinError(response))).toContain(
    expectedText,
  );
});

it('receives an error that does not contain the session token', async () => {
  const error = await getJoinError({ status: 502 });

  expect(JSON.stringify([error, error.message])).not.toContain('session-');
});
