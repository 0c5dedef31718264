import { render } from '@testing-library/react-native';
import { LoginView } from '../../src/native/LoginView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const LOGIN_URL = 'https://companion.test/login';
const REDIRECT_URL = 'rust-plus://rust-auth-session?token=abc';

function renderLoginView() {
  const callbacks = {
    shouldLoadUrl: jest.fn(() => false),
    onPageLoad: jest.fn(),
    onLoadError: jest.fn(),
  };
  const { root } = render(<LoginView url={LOGIN_URL} {...callbacks} />);
  return { ...callbacks, webViewProps: root.props };
}

it('loads the page in a private session and hands no URL to another app', () => {
  expect(renderLoginView().webViewProps).toMatchObject({
    source: { uri: LOGIN_URL },
    incognito: true,
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
  });
});

it('sets no script, message bridge or user agent', () => {
  const propNames = Object.keys(renderLoginView().webViewProps);

  expect(
    propNames.filter((name) => /inject|onMessage|userAgent/i.test(name)),
  ).toEqual([]);
});

it.each([
  { url: LOGIN_URL, isTopFrame: true },
  { url: LOGIN_URL, isTopFrame: undefined },
  { url: REDIRECT_URL, isTopFrame: false },
])('lets the app decide the navigation %j', (request) => {
  const { webViewProps, shouldLoadUrl } = renderLoginView();

  expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(false);
  expect(shouldLoadUrl).toHaveBeenCalledWith(request.url);
});

it('loads an embedded frame', () => {
  const request = { url: 'https://captcha.test/', isTopFrame: false };

  expect(
    renderLoginView().webViewProps.onShouldStartLoadWithRequest(request),
  ).toBe(true);
});

it('reports loaded pages but not the final redirect', () => {
  const { webViewProps, onPageLoad } = renderLoginView();

  webViewProps.onLoad({ nativeEvent: { url: LOGIN_URL } });
  webViewProps.onLoad({ nativeEvent: { url: REDIRECT_URL } });

  expect(onPageLoad.mock.calls).toEqual([[LOGIN_URL]]);
});

it('recovers the final redirect from a load error', () => {
  const { webViewProps, shouldLoadUrl, onLoadError } = renderLoginView();

  webViewProps.onError({ nativeEvent: { url: REDIRECT_URL } });

  expect(shouldLoadUrl).toHaveBeenCalledWith(REDIRECT_URL);
  expect(onLoadError).not.toHaveBeenCalled();
});

it.each([
  ['onError', null, { url: LOGIN_URL }],
  ['onError', null, { url: '' }],
  ['onHttpError', 503, { statusCode: 503 }],
  ['onRenderProcessGone', null, {}],
  ['onContentProcessDidTerminate', null, {}],
])(
  'reports %s with the status %j for %j',
  (propName, expected, nativeEvent) => {
    const { webViewProps, onLoadError } = renderLoginView();

    webViewProps[propName]({ nativeEvent });

    expect(onLoadError).toHaveBeenCalledWith(expected);
  },
);
