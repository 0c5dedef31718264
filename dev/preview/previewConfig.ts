import { BACKEND_URL, DEVELOPMENT_CONFIG } from '../config';
import type { AppConfig } from '../../src/services/platform/AppServices';

// End-to-end tests run their servers on free ports.
const query = new URLSearchParams(window.location.search);
// The simulator serves the login page and the API on one origin.
const simulatorUrl = query.get('companionUrl');

export const PREVIEW_CONFIG: AppConfig = {
  ...DEVELOPMENT_CONFIG,
  // An empty `backendUrl` previews a build without a default.
  defaultBackendUrl: (query.get('backendUrl') ?? BACKEND_URL) || null,
  companionUrl: simulatorUrl ?? DEVELOPMENT_CONFIG.companionUrl,
  loginOrigin: simulatorUrl ?? DEVELOPMENT_CONFIG.loginOrigin,
};
