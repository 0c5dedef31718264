import { version } from '../../package.json';
import { parseBackendUrl } from '../services/api/backendUrl';
import type { AppConfig } from '../services/platform/AppServices';

function parseDefaultBackendUrl(text: string): string | null {
  const { backendUrl, problem } = parseBackendUrl(text, {
    isHttpAllowed: false,
  });
  if (problem && problem !== 'empty') {
    throw new Error(
      `backendUrl in app.json must be empty or have the form https://host[:port], received "${text}"`,
    );
  }
  return backendUrl ?? null;
}

export function createReleaseConfig(backendUrl: string): AppConfig {
  return {
    appVersion: version,
    defaultBackendUrl: parseDefaultBackendUrl(backendUrl),
    isHttpAllowed: false,
    companionUrl: 'https://companion-rust.facepunch.com',
    loginOrigin: 'https://companion-rust.facepunch.com',
    loginRedirectOrigins: [
      'https://steamcommunity.com',
      'https://login.steampowered.com',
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
