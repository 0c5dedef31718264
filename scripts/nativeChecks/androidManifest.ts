import { readXml } from './files';

export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** Returns the `android:name` of every `tagName` element in a manifest. */
export function getElementNames(
  manifestPath: string,
  tagName: string,
): string[] {
  return [...readXml(manifestPath).getElementsByTagName(tagName)].flatMap(
    (element) => element.getAttribute('android:name') || [],
  );
}
