import { createReleaseConfig } from '../../src/native/config';
import { classifyLoginNavigation } from '../../src/services/companion/login';

it.each([
  [' HTTPS://Raids.Example.com/ ', 'https://raids.example.com'],
  ['', null],
])('turns the backendUrl %j into the default %j', (backendUrl, expected) => {
  expect(createReleaseConfig(backendUrl).defaultBackendUrl).toBe(expected);
});

it.each(['http://raids.example.com', 'https://', 'https://a.com@b.com'])(
  'rejects the backendUrl %j and names the setting',
  (backendUrl) => {
    expect(() => createReleaseConfig(backendUrl)).toThrow(
      'backendUrl in app.json',
    );
  },
);

it("lets the login page visit Steam's login host", () => {
  expect(
    classifyLoginNavigation(
      'https://login.steampowered.com/jwt/refresh',
      createReleaseConfig(''),
    ),
  ).toEqual({ type: 'allowed' });
});
