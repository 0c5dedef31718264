import { useEffect } from 'react';
import { PREVIEW_CONFIG } from './previewConfig';
import type { LoginViewProps } from '../../src/services/platform/views';

/** A frame cannot intercept a redirect, so the simulator posts its URL. */
export function LoginFrame({ url, shouldLoadUrl, onPageLoad }: LoginViewProps) {
  useEffect(() => {
    function handleMessage({ origin, data }: MessageEvent) {
      if (origin === PREVIEW_CONFIG.loginOrigin && data.type === 'navigation') {
        shouldLoadUrl(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);

  return (
    <iframe
      title="Login page"
      className="login-frame"
      src={url}
      onLoad={() => onPageLoad(url)}
    />
  );
}
