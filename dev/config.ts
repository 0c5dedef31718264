import { version } from '../package.json';
import type { AppConfig } from '../src/services/platform/AppServices';

export const BACKEND_URL = 'http://127.0.0.1:3000';
export const PREVIEW_URL = 'http://127.0.0.1:5173';

/** Addresses the processes of `npm run dev`. */
export const DEVELOPMENT_CONFIG: AppConfig = {
  appVersion: version,
  defaultBackendUrl: BACKEND_URL,
  isHttpAllowed: true,
  companionUrl: 'http://127.0.0.1:3001',
  loginOrigin: 'http://127.0.0.1:3001',
  loginRedirectOrigins: [],
  historyPolling: {
    intervalMs: 1_000,
    minIntervalMs: 250,
    onDemandWindowMs: 2_500,
  },
};
