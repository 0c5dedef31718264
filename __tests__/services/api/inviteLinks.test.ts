import { APP_LINK_PREFIX } from '@breachbell/domain';
import {
  extractInviteCode,
  findInvitation,
  formatInviteLink,
  parseAppLink,
} from '../../../src/services/api/inviteLinks';

const RELEASE = { isHttpAllowed: false };
const INVITATION = {
  backendUrl: 'https://raids.example.com',
  inviteCode: 'ABCDEFGHJKMN',
};
const LINK = 'https://raids.example.com/invite#ABCD-EFGH-JKMN';

it('puts the code in the fragment, which no server receives', () => {
  expect(formatInviteLink(INVITATION)).toBe(LINK);
});

it.each([
  LINK,
  LINK.toUpperCase(),
  'raids.example.com/invite/#abcdefghjkmn',
  'https://raids.example.com/invite?ref=chat#ABCD-EFGH-JKMN',
  `Join Night Shift 🔥 on Breachbell: ${LINK}. See you!`,
  `(${LINK})`,
])('finds the invitation in %j', (text) => {
  expect(findInvitation(text, RELEASE)).toEqual(INVITATION);
});

it.each([
  'ABCD-EFGH-JKMN',
  'https://raids.example.com/invite',
  'https://raids.example.com/invite#ABCD',
  'http://raids.example.com/invite#ABCD-EFGH-JKMN',
])('finds none in %j', (text) => {
  expect(findInvitation(text, RELEASE)).toBeNull();
});

it('parses the link with which the invite page opens the app', () => {
  expect(
    parseAppLink(APP_LINK_PREFIX + encodeURIComponent(LINK), RELEASE),
  ).toEqual(INVITATION);
});

it('ignores an app link that ends inside an escape sequence', () => {
  expect(parseAppLink(`${APP_LINK_PREFIX}https%3`, RELEASE)).toBeNull();
});

it.each([
  [`Rook: Join best-base-ever on Breachbell: ${LINK}\n`, 'ABCD-EFGH-JKMN'],
  ['abcd 23', 'abcd 23'],
])('reduces %j to the code %j', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});
