import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';

const BLANK_PAGE = '<!doctype html><link rel="icon" href="data:,">';

/** Builds the preview once and serves it to every test at `PREVIEW_URL`. */
export default async function servePreview({ metadata }) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'breachbell-preview-'));
  const config = {
    configFile: join(import.meta.dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    mode: metadata.previewMode,
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0, headers: { 'Cache-Control': 'max-age=3600' } },
  };
  process.env.NODE_ENV = config.mode;
  await build(config);
  await writeFile(join(outputDirectory, 'blank.html'), BLANK_PAGE);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
