import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'esbuild';
import manifest from '../package.json';

// The workspace packages are TypeScript sources, so they are bundled. So are
// their own dependencies, which npm need not install at the top level.
const EXTERNAL_PACKAGES = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@breachbell/'),
);

/** Compiles entry points for plain Node. Paths are relative to server/. */
export async function bundleEntryPoints(
  entryPoints: string[],
  outputDirectory: string,
  overrides: BuildOptions = {},
): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints,
    outdir: outputDirectory,
    // Otherwise esbuild also reads the app's file, whose packages may be absent.
    tsconfig: 'tsconfig.json',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: EXTERNAL_PACKAGES,
    ...overrides,
  });
}
