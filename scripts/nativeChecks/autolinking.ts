import { existsSync, readdirSync } from 'node:fs';
import { it } from 'node:test';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from '../reactNativeCli';
import { getElementNames, MANIFEST_PATH } from './androidManifest';
import { assertIncludesAll } from './assertions';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
const nativePackages = Object.keys(dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(
      (entry) => entry === 'android' || entry.endsWith('.podspec'),
    ),
);

for (const platform of ['android', 'ios']) {
  it(`autolinks all ${nativePackages.length} native packages on ${platform}`, () => {
    const linkedPackages = Object.entries(config.dependencies)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([name]) => name);

    assertIncludesAll(linkedPackages, nativePackages);
  });
}

it('keeps or removes each Android permission of a package explicitly', () => {
  const packagePermissions = nativePackages
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => getElementNames(path, 'uses-permission'));

  assertIncludesAll(
    getElementNames(MANIFEST_PATH, 'uses-permission'),
    packagePermissions,
  );
});
