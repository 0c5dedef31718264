import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runReactNativeCli } from './reactNativeCli';

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|scripts|test|__tests__)\/|node_modules\/react-native-web\//;
const BACKEND_SOURCE_PATTERN = /^server\/(?!packages\/[^/]+\/src\/)/;

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'breachbell-bundle-'));
    const bundlePath = join(outputDirectory, 'index.bundle');
    let sourcePaths: string[] = [];

    before(() => {
      runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`,
      ]);
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
      );
      sourcePaths = sourceMap.sources.map((path) => relative('.', path));
    });

    after(() => rmSync(outputDirectory, { recursive: true }));

    it('compiles to Hermes bytecode', () => {
      // Optimization takes several times longer and rejects no more syntax.
      const args = [
        '-O0',
        '-w',
        '-emit-binary',
        `-out=${bundlePath}.hbc`,
        bundlePath,
      ];

      assert.doesNotThrow(() => execFileSync(HERMESC_PATH, args));
    });

    it('contains the native services', () => {
      assert.ok(sourcePaths.includes('src/native/createNativeServices.ts'));
    });

    it('contains no development code', () => {
      assert.deepEqual(
        sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
        [],
      );
    });

    it('contains nothing from server/ except the shared packages', () => {
      assert.deepEqual(
        sourcePaths.filter((path) => BACKEND_SOURCE_PATTERN.test(path)),
        [],
      );
    });
  });
}
