import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

// The bundled CommonJS packages require Node's built-in modules.
const REQUIRE_BANNER =
  "const require = process.getBuiltinModule('module').createRequire(import.meta.url);";

/**
 * Compiles entry points for plain Node. Paths are relative to server/. With its
 * packages in the bundle, a restarted process watches again in half the time.
 */
export async function bundleEntryPoints(
  entryPoints: string[],
  outputDirectory: string,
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
    banner: { js: REQUIRE_BANNER },
  });
}
