import { WebView } from 'react-native-webview';
import type { LoginViewProps } from '../services/platform/views';

// The library hands a URL outside this list to another app, token included.
const ALL_ORIGINS = ['*'];

function isPageUrl(url: string): boolean {
  return /^(https?|about):/i.test(url);
}

export function LoginView({
  url,
  shouldLoadUrl,
  onPageLoad,
  onLoadError,
}: LoginViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={(request) =>
        // Android can omit `isTopFrame`.
        (request.isTopFrame === false && isPageUrl(request.url)) ||
        shouldLoadUrl(request.url)
      }
      onLoad={({ nativeEvent }) => {
        if (isPageUrl(nativeEvent.url)) {
          onPageLoad(nativeEvent.url);
        }
      }}
      onError={({ nativeEvent }) => {
        // Android proceeds without a decision after 250 ms. The final redirect
        // then arrives as a load error, because its scheme is unknown.
        if (nativeEvent.url && !isPageUrl(nativeEvent.url)) {
          shouldLoadUrl(nativeEvent.url);
        } else {
          onLoadError(null);
        }
      }}
      onHttpError={({ nativeEvent }) => onLoadError(nativeEvent.statusCode)}
      onRenderProcessGone={() => onLoadError(null)}
      onContentProcessDidTerminate={() => onLoadError(null)}
    />
  );
}
