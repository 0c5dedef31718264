import { version } from '../../package.json';
import type { AppConfig } from '../services/platform/AppServices';

// React Native's `URL` class accepts almost any text, so it cannot validate.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)*(:\d{1,5})?$/;

function parseBackendUrl(backendUrl: string): string {
  const origin = backendUrl.trim().toLowerCase().replace(/\/$/, '');
  if (!HTTPS_ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `backendUrl in app.json must have the form https://host[:port], received "${backendUrl}"`,
    );
  }
  return origin;
}

export function createReleaseConfig(backendUrl: string): AppConfig {
  return {
    appVersion: version,
    backendUrl: parseBackendUrl(backendUrl),
    companionUrl: 'https://companion-rust.facepunch.com',
    loginOrigin: 'https://companion-rust.facepunch.com',
    loginRedirectOrigins: [
      'https://steamcommunity.com',
      'https://api.facepunch.com',
      'https://rust.facepunch.com',
    ],
    historyPolling: {
      intervalMs: 120_000,
      minIntervalMs: 20_000,
      onDemandWindowMs: 600_000,
    },
  };
}
