import {
  getTokenRejectionReason,
  parseTokenLifetime,
} from '../../../src/services/companion/companionToken';
import { MINUTE_MS } from '../../../src/utils/durations';
import {
  buildCompanionToken,
  START_TIME,
  TOKEN_LIFETIME_MS,
} from '../../../test/factories';

const TOKEN = buildCompanionToken(START_TIME);

it('reads the lifetime from the first part', () => {
  expect(parseTokenLifetime(TOKEN)).toEqual({
    issuedAt: START_TIME,
    expiresAt: START_TIME + TOKEN_LIFETIME_MS,
  });
});

it.each(['', 'opaque', 'e30=.c2ln', '🔥.🔥'])(
  'finds no lifetime in "%s"',
  (token) => {
    expect(parseTokenLifetime(token)).toBeNull();
  },
);

it.each([
  [29, 'companionRefused'],
  [30, 'companionTokenExpired'],
])(
  'interprets the rejection of a token that is %i minutes old as %s',
  (ageMinutes, expectedReason) => {
    expect(
      getTokenRejectionReason(TOKEN, START_TIME + ageMinutes * MINUTE_MS),
    ).toBe(expectedReason);
  },
);
