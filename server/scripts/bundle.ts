import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * Compiles entry points for plain Node. Paths are relative to server/. The
 * workspace packages are TypeScript sources, so they are bundled too.
 */
export async function bundleEntryPoints(
  entryPoints: string[],
  outputDirectory: string,
): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    alias: {
      '@breachbell/companion': './packages/companion/src/index.ts',
      '@breachbell/domain': './packages/domain/src/index.ts',
    },
  });
}
