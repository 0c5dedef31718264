import {
  isLoopbackAddress,
  LOOPBACK_NETWORK,
  parseDevelopmentConfig,
} from '../../server/dev/settings';
import { allowBrowserPreview } from '../../server/dev/simulator/allowBrowserPreview';
import { startBackend } from '../../server/src/backend';
import { createLogger } from '../../server/src/logger';

/** The real backend, which keeps its port when it is started again. */
export class Backend {
  constructor(databaseUrl, port) {
    this.url = `http://127.0.0.1:${port}`;
    this.config = parseDevelopmentConfig({
      DATABASE_URL: databaseUrl,
      PORT: String(port),
    });
  }

  async start() {
    this.instance = await startBackend({
      config: this.config,
      logger: createLogger('error'),
      isAddressAllowed: isLoopbackAddress,
      forwardingNetwork: LOOPBACK_NETWORK,
      middleware: [allowBrowserPreview],
    });
  }

  async stop() {
    await this.instance?.stop();
    this.instance = null;
  }
}
