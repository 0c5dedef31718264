import assert from 'node:assert/strict';
import { basename, parse } from 'node:path';
import { it } from 'node:test';
import { getElementNames, MANIFEST_PATH } from './androidManifest';
import { assertIncludesAll } from './assertions';
import { findCaptures, findFiles, readText, readXml } from './files';

const SOURCE_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/java/app/breachbell`;
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  number: 'Double',
  string: 'String',
  SoundId: 'String',
  'SoundId | null': 'String?',
};

const LISTENER_MANIFEST_PATH = 'android/app/src/listener/AndroidManifest.xml';
const TYPESCRIPT_PATHS_BY_MODULE = {
  'alerts/AlertPlatformModule': 'src/native/alertPlatform.ts',
  'listener/NotificationListenerModule':
    'src/native/androidNotificationListener.ts',
};

/** Returns the resources that a file defines, each as `type/name`. */
function getDefinedResources(path: string): string[] {
  const { dir, name } = parse(path);
  const [type] = basename(dir).split('-');
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  return [...readXml(path).getElementsByTagName('*')].map(
    (element) => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

function convertToKotlinSignature([
  ,
  name,
  parameters = '',
  returnType,
]: RegExpExecArray): string {
  const kotlinParameters = [...parameters.matchAll(/(\w+): ([^,]+)/g)].map(
    ([, parameterName, type = '']) => `${parameterName}: ${KOTLIN_TYPES[type]}`,
  );
  if (returnType === 'Promise') {
    kotlinParameters.push('promise: Promise');
  }
  return `${name}(${kotlinParameters.join(', ')})`;
}

it('has a Kotlin class for each component in the manifest', () => {
  const componentNames = [
    'application',
    'activity',
    'service',
    'receiver',
  ].flatMap((tagName) =>
    [MANIFEST_PATH, LISTENER_MANIFEST_PATH].flatMap((path) =>
      getElementNames(path, tagName),
    ),
  );

  for (const componentName of componentNames) {
    const path = PACKAGE_DIRECTORY + componentName.replaceAll('.', '/');
    assert.ok(
      readText(`${path}.kt`).includes(`class ${basename(path)} `),
      componentName,
    );
  }
});

it('defines each Android resource that XML or Kotlin refers to', () => {
  const defined = findFiles(`${SOURCE_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
    getDefinedResources,
  );
  const referenced = findFiles(SOURCE_DIRECTORY, /\.(kt|xml)$/)
    .flatMap((path) =>
      findCaptures(readText(path), /(?:[">]@|\bR\.)([a-z]+[./]\w+)/g),
    )
    .map((reference) => reference.replace('.', '/'))
    // AppCompat defines the resources with this prefix.
    .filter((reference) => !reference.includes('/abc_'));

  assertIncludesAll(defined, referenced);
});

it('declares the notification listener outside the main manifest only', () => {
  const permission = /BIND_NOTIFICATION_LISTENER_SERVICE/;

  assert.doesNotMatch(readText(MANIFEST_PATH), permission);
  assert.match(readText(LISTENER_MANIFEST_PATH), permission);
});

for (const [modulePath, typeScriptPath] of Object.entries(
  TYPESCRIPT_PATHS_BY_MODULE,
)) {
  const kotlinModule = readText(`${PACKAGE_DIRECTORY}/${modulePath}.kt`);
  const typeScriptModule = readText(typeScriptPath);

  it(`has the same ${basename(modulePath)} methods in TypeScript and Kotlin`, () => {
    const expected = [
      ...typeScriptModule.matchAll(/^ {2}(\w+)\(([^)]*)\): (\w+)/gm),
    ].map(convertToKotlinSignature);

    assert.notEqual(expected.length, 0);
    assert.deepEqual(
      findCaptures(kotlinModule, /@ReactMethod\s+fun (.+) \{$/gm),
      expected,
    );
  });

  it(`has the same ${basename(modulePath)} and event names in TypeScript and Kotlin`, () => {
    assert.deepEqual(findCaptures(kotlinModule, /const val \w+ = "(.+)"/g), [
      ...findCaptures(typeScriptModule, /NativeModules\.(\w+)/g),
      ...findCaptures(typeScriptModule, /_EVENT = '(.+)'/g),
    ]);
  });
}
