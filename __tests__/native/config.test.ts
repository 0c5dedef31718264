import { createReleaseConfig } from '../../src/native/config';

it.each([
  ['https://backend.test', 'https://backend.test'],
  ['https://backend.test:8443/', 'https://backend.test:8443'],
  [' HTTPS://Backend.test ', 'https://backend.test'],
])('normalizes the backend URL %j to %j', (backendUrl, expected) => {
  expect(createReleaseConfig(backendUrl).backendUrl).toBe(expected);
});

it.each([
  '',
  'backend.test',
  'https://',
  'http://backend.test',
  'https://backend.test/api',
  'https://user@backend.test',
])('rejects the backend URL %j and names the setting', (backendUrl) => {
  expect(() => createReleaseConfig(backendUrl)).toThrow(
    'backendUrl in app.json',
  );
});
