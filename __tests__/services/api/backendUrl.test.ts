import { parseBackendUrl } from '../../../src/services/api/backendUrl';

const RELEASE = { isHttpAllowed: false };

it.each([
  'raids.example.com',
  'HTTPS://Raids.Example.COM',
  '  raids. example.com/ \n',
  'https://raids.example.com:443/',
  'raids.example.com.',
  '<https://raids.example.com>',
  '\u200braids.example.com',
  'https://raids.example.com/invite#ABCD-EFGH-JKMN',
])('reduces %j to its origin', (text) => {
  expect(parseBackendUrl(text, RELEASE)).toEqual({
    backendUrl: 'https://raids.example.com',
  });
});

it.each([
  ['raids.example.com:8443', 'https://raids.example.com:8443'],
  ['[2001:DB8::1]', 'https://[2001:db8::1]'],
])('keeps the port or IP address of %j', (text, backendUrl) => {
  expect(parseBackendUrl(text, RELEASE)).toEqual({ backendUrl });
});

it.each([
  [' ', 'empty'],
  ['http://raids.example.com', 'insecure'],
  ['ftp://raids.example.com', 'invalid'],
  ['https://raids.example.com@other.example', 'invalid'],
  ['raids.example.com:99999', 'invalid'],
  ['raids,example.com', 'invalid'],
  ['https://', 'invalid'],
  ['🔥.example.com', 'invalid'],
])('rejects %j as %s', (text, problem) => {
  expect(parseBackendUrl(text, RELEASE)).toEqual({ problem });
});

it('accepts http in a development build', () => {
  expect(
    parseBackendUrl('http://127.0.0.1:3000', { isHttpAllowed: true }),
  ).toEqual({ backendUrl: 'http://127.0.0.1:3000' });
});
