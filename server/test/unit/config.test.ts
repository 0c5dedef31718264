import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/breachbell',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
};

it('listens on loopback port 3000 and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('treats an empty variable as absent', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL: is required; TOKEN_ENCRYPTION_KEY: is required',
  );
});

it.each([
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  [
    'DATABASE_URL',
    'mysql://user:secret@localhost',
    'must start with postgres://',
  ],
  ['TOKEN_ENCRYPTION_KEY', 'secret', 'must be 64 hexadecimal digits'],
])('names an invalid %s without its value', (name, value, problem) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    new Error(`Invalid configuration. ${name}: ${problem}`),
  );
});
