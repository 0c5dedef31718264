import { DEVELOPMENT_CONFIG } from '../config';
import type { AppConfig } from '../../src/services/platform/AppServices';

// End-to-end tests run their servers on free ports.
const query = new URLSearchParams(window.location.search);

export const PREVIEW_CONFIG: AppConfig = {
  ...DEVELOPMENT_CONFIG,
  backendUrl: query.get('backendUrl') ?? DEVELOPMENT_CONFIG.backendUrl,
  companionUrl: query.get('companionUrl') ?? DEVELOPMENT_CONFIG.companionUrl,
};
