import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createSignedInApp, createTestApp } from '../../../test/createTestApp';
import { PLATFORM_ID } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

function LoginView(props) {
  return <View testID="login-view" {...props} />;
}

async function openLoginPage() {
  return renderApp(
    await createTestApp({ services: { LoginView } }),
    'Sign in',
    'Continue to Steam',
  );
}

async function failLoginPage(httpStatus) {
  const testApp = await openLoginPage();
  await testApp.performAction(() =>
    fireEvent(screen.getByTestId('login-view'), 'loadError', httpStatus),
  );
  return testApp;
}

it.each([
  [null, /Check your connection/],
  [403, /Facepunch refused/],
  [423, /Facepunch has locked .* You can try again tomorrow/],
])(
  'explains a login page that fails with the status %s',
  async (httpStatus, explanation) => {
    await failLoginPage(httpStatus);

    expect(screen.getByText(explanation)).toBeVisible();
  },
);

it('says why a link on the login page does not open', async () => {
  const { performAction } = await openLoginPage();
  const { shouldLoadUrl } = screen.getByTestId('login-view').props;

  await performAction(() => shouldLoadUrl('https://store.example.com/'));

  expect(screen.getByText(/^Not opened/)).toBeVisible();
});

it('allows no further attempt while the account is locked', async () => {
  const { pressText } = await failLoginPage(423);
  expect(screen.queryByText('Try again')).toBeNull();

  await pressText('Cancel', 'Sign in');

  expect(
    screen.getByRole('button', { name: 'Continue to Steam' }),
  ).toBeDisabled();
});

it.each`
  build               | phone                                      | expectedCount
  ${'the Play build'} | ${{}}                                      | ${3}
  ${'the APK'}        | ${{ declaresNotificationListener: false }} | ${2}
  ${'an iPhone'}      | ${{ isIphone: true }}                      | ${2}
`(
  'offers $expectedCount choices in $build',
  async ({ phone, expectedCount }) => {
    await renderApp(await createTestApp({ phone }), 'Sign in');

    const choices = screen.getAllByRole('button', { name: /^(Use|Continue)/ });

    expect(choices).toHaveLength(expectedCount);
    expect(choices.at(-2)).toHaveTextContent(/support has mentioned bans/);
  },
);

it('stays on Welcome after Cancel during a slow sign-in', async () => {
  const testApp = await createTestApp();
  const releaseRequests = testApp.backend.holdRoute('POST /auth/session');
  const { app, performAction } = await renderApp(
    testApp,
    'Sign in',
    'Continue without Steam',
    'Cancel',
  );

  await performAction(releaseRequests);

  expect(app.account).toBeNull();
});

describe('Renew with another Steam account', () => {
  const OTHER_PLATFORM_ID = '76561198000000043';

  async function renewAsOtherPlayer() {
    const testApp = await renderApp(
      await createSignedInApp({ services: { LoginView } }),
      'Account',
      'Renew',
      'Continue to Steam',
    );
    await testApp.performAction(() =>
      screen
        .getByTestId('login-view')
        .props.shouldLoadUrl(
          `rust-plus://rust-auth-session?steamId=${OTHER_PLATFORM_ID}&token=token`,
        ),
    );
    return testApp;
  }

  it('keeps the player if the switch is declined', async () => {
    const { app, pressText } = await renewAsOtherPlayer();

    await pressText("Don't switch");

    expect(app.account.platformId).toBe(PLATFORM_ID);
  });

  it('switches after a confirmation', async () => {
    const { app, pressText } = await renewAsOtherPlayer();

    await pressText('Switch');

    expect(app.account.platformId).toBe(OTHER_PLATFORM_ID);
  });
});

it('warns of the lock before the login page, and returns to Welcome on Cancel', async () => {
  const { pressText } = await renderApp(
    await createTestApp({ services: { LoginView } }),
    'Sign in',
  );
  expect(screen.getByText(/locked Rust\+ for about a day/)).toBeVisible();
  expect(screen.queryByTestId('login-view')).toBeNull();

  await pressText('Cancel');

  expect(screen.getByRole('heading', { name: 'Breachbell' })).toBeVisible();
});

it('leaves no account when the login page is cancelled', async () => {
  const { backend, pressButton } = await openLoginPage();
  expect(backend.accounts).toHaveLength(1);

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Breachbell' })).toBeVisible();
  expect(backend.accounts).toEqual([]);
});

it('explains an abandoned login and opens the page again', async () => {
  const { companion, performAction, pressText } = await openLoginPage();
  const { shouldLoadUrl } = screen.getByTestId('login-view').props;

  await performAction(() => shouldLoadUrl(`${companion.url}/login-failed`));
  expect(screen.getByText("You're not signed in.")).toBeVisible();

  await pressText('Try again');
  expect(screen.getByTestId('login-view')).toBeVisible();
});

it('opens the login page only once the backend is reachable', async () => {
  const { backend, pressText } = await renderApp(
    await createTestApp({ services: { LoginView } }),
    'Sign in',
  );
  backend.setReachable(false);

  await pressText('Continue to Steam');
  expect(screen.getByText(/Can't reach/)).toBeVisible();

  backend.setReachable(true);
  await pressText('Continue to Steam');
  expect(screen.getByTestId('login-view')).toBeVisible();
});

it('reaches Servers through "Continue without Steam"', async () => {
  const { app } = await renderApp(
    await createTestApp(),
    'Sign in',
    'Continue without Steam',
  );

  expect(screen.getByRole('heading', { name: 'Servers' })).toBeVisible();
  expect(app.session.user.platformId).toBeNull();
});
