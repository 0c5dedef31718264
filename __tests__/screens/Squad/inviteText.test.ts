import {
  extractInviteCode,
  formatInvitation,
  formatInviteCode,
} from '../../../src/screens/Squad/inviteText';
import { buildSquad } from '../../../test/factories';

it('formats a code in groups of four', () => {
  expect(formatInviteCode('ABCD2345EFGH')).toBe('ABCD-2345-EFGH');
});

it.each(['Night Shift', 'RUST-CLAN-2027', 'code: AAAA-BBBB-CCCC'])(
  'extracts the code from an invitation to "%s"',
  (name) => {
    const invitation = formatInvitation(buildSquad({ name }));

    expect(extractInviteCode(`Rook: ${invitation}\n`)).toBe('ABCD-2345-EFGH');
  },
);

it('keeps a partly typed code', () => {
  expect(extractInviteCode('abcd 23')).toBe('abcd 23');
});
