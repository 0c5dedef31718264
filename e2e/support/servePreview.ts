import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';

/** Builds the preview once and serves it to every test at `PREVIEW_URL`. */
export default async function servePreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'breachbell-preview-'));
  const config = {
    configFile: join(import.meta.dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    // A development build reports React's and MobX's warnings.
    mode: 'development',
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0 },
  };
  process.env.NODE_ENV = config.mode;
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
