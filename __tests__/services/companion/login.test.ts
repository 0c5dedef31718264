import {
  classifyLoginNavigation,
  getLoginUrl,
} from '../../../src/services/companion/login';
import { PLATFORM_ID } from '../../../test/factories';

const CONFIG = {
  companionUrl: 'https://api.test/companion',
  loginOrigin: 'https://companion.test',
  loginRedirectOrigins: ['https://steam.test'],
};
const REDIRECT_URL = 'rust-plus://rust-auth-session';

it("starts at the phone flow's URL", () => {
  expect(getLoginUrl(CONFIG)).toBe(
    'https://companion.test/login?returnUrl=%2Fapp%3FreturnUrl%3Drust-plus%3A%2F%2Frust-auth-session',
  );
});

it.each([
  `?steamId=${PLATFORM_ID}&token=e30%3D.c2ln%2B%2F8%3D`,
  `/?Token=e30%3D.c2ln%2B%2F8%3D&STEAMID=${PLATFORM_ID}`,
  `?steamId=${PLATFORM_ID}&token=e30=.c2ln+/8=#fragment`,
])('reads the login from the redirect %s', (query) => {
  expect(classifyLoginNavigation(REDIRECT_URL + query, CONFIG)).toEqual({
    type: 'completed',
    login: { platformId: PLATFORM_ID, companionToken: 'e30=.c2ln+/8=' },
  });
});

it.each([
  ['https://companion.test/signin-steam?state=1', 'allowed'],
  ['https://steam.test/openid/login', 'allowed'],
  ['https://steam.test.other.test/', 'blocked'],
  ['https://steam.test@other.test/', 'blocked'],
  ['http://steam.test/', 'blocked'],
  ['https://companion.test/login-failed?reason=cancelled', 'failed'],
  [`${REDIRECT_URL}?steamId=${PLATFORM_ID}`, 'failed'],
  [`${REDIRECT_URL}?steamId=${PLATFORM_ID}&token=a&error=1`, 'failed'],
  [`${REDIRECT_URL}?steamId=${PLATFORM_ID}&token=%E0%A4%A`, 'failed'],
  [`${REDIRECT_URL}?steamId=rook&token=a`, 'failed'],
])('classifies %s as %s', (url, type) => {
  expect(classifyLoginNavigation(url, CONFIG)).toEqual({ type });
});
