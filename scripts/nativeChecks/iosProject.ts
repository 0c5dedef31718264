import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { it } from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { z } from 'zod';
import { version } from '../../package.json';
import { ambientSoundIdSchema, soundIdSchema } from '../../src/types/sound';
import { assertIncludesAll } from './assertions';
import { findCaptures, findFiles, readText } from './files';

const APP_DIRECTORY = 'ios/Breachbell';
const PROJECT_PATH = 'ios/Breachbell.xcodeproj/project.pbxproj';

const infoPlistSchema = z.object({
  NSCameraUsageDescription: z.string().min(1),
  UIAppFonts: z.array(z.string()),
  UIBackgroundModes: z.tuple([z.literal('audio')]),
  UILaunchStoryboardName: z.string(),
  // The native stack's `statusBarStyle` requires it.
  UIViewControllerBasedStatusBarAppearance: z.literal(true),
  UIApplicationSceneManifest: z.object({
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([
        z.object({ UISceneDelegateClassName: z.string() }),
      ]),
    }),
  }),
});

const infoPlist = infoPlistSchema.parse(
  plist.parse(readText(`${APP_DIRECTORY}/Info.plist`)),
);
const { objects } = xcode.project(PROJECT_PATH).parseSync().hash.project;
const fontPaths = findFiles('assets/fonts', /\.ttf$/);
const swiftModule = readText(`${APP_DIRECTORY}/AudioPlatform.swift`);
const typeScriptModule = readText('src/native/iosAudioOutput.ts');

function getReferencedPath(fileReferenceId = ''): string {
  const path = objects.PBXFileReference?.[fileReferenceId]?.path ?? '';
  return join('ios', path.replaceAll('"', ''));
}

function getBuildPhasePaths(phaseType: string): string[] {
  return Object.values(objects[phaseType] ?? {})
    .flatMap(({ files = [] }) => files)
    .map(({ value }) =>
      getReferencedPath(objects.PBXBuildFile?.[value]?.fileRef),
    );
}

it('defines each object that the Xcode project refers to', () => {
  assertIncludesAll(
    Object.values(objects).flatMap(Object.keys),
    findCaptures(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g),
  );
});

it('has each file that the Xcode project refers to', () => {
  const missingPaths = Object.entries(objects.PBXFileReference ?? {})
    .filter(([, { sourceTree }]) => sourceTree === '"<group>"')
    .map(([id]) => getReferencedPath(id))
    // `pod install` generates the .xcconfig files.
    .filter((path) => !path.endsWith('.xcconfig') && !existsSync(path));

  assert.deepEqual(missingPaths, []);
});

it('lists each Swift and Objective-C file in the Sources build phase', () => {
  assertIncludesAll(
    getBuildPhasePaths('PBXSourcesBuildPhase'),
    findFiles(APP_DIRECTORY, /\.(m|swift)$/),
  );
});

it('has the same audio methods in TypeScript, Objective-C and Swift', () => {
  const exportedSelectors = findCaptures(
    readText(`${APP_DIRECTORY}/AudioPlatform.m`),
    /^RCT_EXTERN_METHOD\((.+)\)$/gm,
  ).map((declaration) => findCaptures(declaration, /(\w+:)/g).join(''));

  assert.deepEqual(
    findCaptures(swiftModule, /@objc\(([\w:]+:)\)/g),
    exportedSelectors,
  );
  assert.deepEqual(
    findCaptures(typeScriptModule, /^ {2}(\w+)\(.*\): .+;$/gm),
    exportedSelectors.map((selector) => selector.split(':')[0]),
  );
});

it('has the same module and event names in TypeScript and Swift', () => {
  assert.deepEqual(
    [
      ...findCaptures(swiftModule, /^@objc\((\w+)\)/gm),
      ...findCaptures(swiftModule, /Event = "(.+)"/g),
    ],
    [
      ...findCaptures(typeScriptModule, /NativeModules\.(\w+)/g),
      ...findCaptures(typeScriptModule, /_EVENT = '(.+)'/g),
    ],
  );
});

it('copies the sounds, fonts and other resources into the iOS app', () => {
  assertIncludesAll(getBuildPhasePaths('PBXResourcesBuildPhase'), [
    ...soundIdSchema.options.map((soundId) =>
      join('assets/sounds', `${soundId}.wav`),
    ),
    ...ambientSoundIdSchema.options.map((soundId) =>
      join('assets/sounds/ambient', `${soundId}.wav`),
    ),
    ...fontPaths,
    ...findFiles(APP_DIRECTORY, /\.(xcassets|xcprivacy)$/),
    join(APP_DIRECTORY, `${infoPlist.UILaunchStoryboardName}.storyboard`),
  ]);
});

it('registers each font in Info.plist', () => {
  assertIncludesAll(infoPlist.UIAppFonts, [
    ...fontPaths.map((path) => basename(path)),
    'Ionicons.ttf',
  ]);
});

it('defines the scene delegate that Info.plist names', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const classNames = findCaptures(
    readText(`${APP_DIRECTORY}/AppDelegate.swift`),
    /^class (\w+)/gm,
  );

  assertIncludesAll(
    classNames.map((name) => `$(PRODUCT_MODULE_NAME).${name}`),
    [scene.UISceneDelegateClassName],
  );
});

it('has each image that an asset catalog names', () => {
  const imagePaths = findFiles(APP_DIRECTORY, /Contents\.json$/).flatMap(
    (path) => {
      const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
        readText(path),
      );
      return images.map(({ filename }) => join(dirname(path), filename));
    },
  );

  assertIncludesAll(findFiles(APP_DIRECTORY, /\.png$/), imagePaths);
});

it('has an opaque iOS icon of 1024 pixels', async () => {
  const [iconPath] = findFiles(APP_DIRECTORY, /AppIcon\.png$/);
  const { width, height, hasAlpha } = await sharp(iconPath).metadata();

  assert.deepEqual(
    { width, height, hasAlpha },
    { width: 1024, height: 1024, hasAlpha: false },
  );
});

it('gives the iOS app the version in package.json', () => {
  const versions = Object.values(objects.XCBuildConfiguration ?? {}).flatMap(
    ({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? [],
  );

  assert.deepEqual(versions, [version, version]);
});
