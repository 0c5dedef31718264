import { decideConnection } from '../../../src/stores/connections/decideConnection';

const DEFAULT_INPUTS = {
  isEnabled: true,
  hasAddress: true,
  hasGameServerId: true,
  hasNetwork: true,
  isSessionRejected: false,
  hasBackendRouteFailed: false,
  hasCompanionToken: true,
  signInRejection: null,
  serverRejection: null,
  serverRejectionRoute: 'backend',
};

const EXPIRED = 'companionTokenExpired';
const LOCKED = 'accountLocked';
const COMPANION_REJECTION = 'companionRefused';
const BAD_TOKEN = 'playerTokenRefused';

function testDecisions(groupInputs, rows) {
  it.each(rows)('%j holds %j, with %j', (inputs, routes, rejections) => {
    expect(
      decideConnection({ ...DEFAULT_INPUTS, ...groupInputs, ...inputs }),
    ).toMatchObject({ routes, rejections });
  });
}

describe('with a working address', () =>
  testDecisions({}, [
    [{}, ['backend'], []],
    [{ isEnabled: false }, [], []],
    [{ hasNetwork: false }, ['backend'], []],
    [{ hasCompanionToken: false }, ['backend'], []],
    [{ signInRejection: LOCKED }, ['backend'], []],
    [{ serverRejection: COMPANION_REJECTION }, ['backend'], []],
    [{ isSessionRejected: true }, [], ['sessionRefused']],
    [{ serverRejection: 'playerBanned' }, [], ['playerBanned']],
    [{ serverRejection: BAD_TOKEN }, [], [BAD_TOKEN]],
    [
      { serverRejection: BAD_TOKEN, signInRejection: EXPIRED },
      [],
      [BAD_TOKEN, EXPIRED],
    ],
  ]));

describe('with a failing address', () =>
  testDecisions({ hasBackendRouteFailed: true }, [
    [{}, ['backend', 'companion'], []],
    [{ hasGameServerId: false }, ['backend'], []],
    [{ hasCompanionToken: false }, ['backend'], []],
    [{ hasNetwork: false }, ['backend'], []],
    [{ signInRejection: EXPIRED }, ['backend', 'companion'], [EXPIRED]],
    [{ signInRejection: LOCKED }, ['backend'], [LOCKED]],
    [
      { serverRejection: COMPANION_REJECTION },
      ['backend'],
      [COMPANION_REJECTION],
    ],
    [{ serverRejection: BAD_TOKEN }, [], [BAD_TOKEN]],
    [
      { serverRejection: BAD_TOKEN, serverRejectionRoute: 'companion' },
      ['backend'],
      [BAD_TOKEN],
    ],
  ]));

describe('without an address', () =>
  testDecisions({ hasAddress: false }, [
    [{}, ['companion'], []],
    [{ isSessionRejected: true }, ['companion'], []],
    [{ hasNetwork: false }, [], []],
    [{ hasCompanionToken: false }, [], [EXPIRED]],
    [{ signInRejection: EXPIRED }, ['companion'], [EXPIRED]],
    [{ signInRejection: LOCKED }, [], [LOCKED]],
    [{ serverRejection: BAD_TOKEN }, [], [BAD_TOKEN]],
  ]));

it.each([
  [null, true],
  [EXPIRED, false],
  [COMPANION_REJECTION, false],
  [LOCKED, false],
])(
  'with signInRejection %s, canOpenCompanionSocket is %s',
  (signInRejection, expected) => {
    const inputs = { ...DEFAULT_INPUTS, hasAddress: false, signInRejection };

    expect(decideConnection(inputs).canOpenCompanionSocket).toBe(expected);
  },
);
