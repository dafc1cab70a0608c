import { unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listLinkedLibraries } from './checkAutolinking';
import { ANDROID_SOURCE_DIRECTORY, listCaptures, listProjectFiles, readText } from './projectFiles';

const MANIFEST_NAME = 'AndroidManifest.xml';
const MANIFEST_PATH = path.join(ANDROID_SOURCE_DIRECTORY, MANIFEST_NAME);
const PACKAGE_DIRECTORY = path.join(ANDROID_SOURCE_DIRECTORY, 'java/app/holdall');

/** Captures "widget.UpcomingWidgetProvider" in android:name=".widget.UpcomingWidgetProvider". */
const OWN_COMPONENT_NAME = /android:name="\.([\w.]+)"/g;
/** The superclass in "class MainActivity : ReactActivity()". */
const COMPONENT_CLASS = /^class \w+ :\s+\w*(?:Application|Activity|Service|Receiver|Provider)\(\)/m;
/** Captures the name in <uses-permission android:name="android.permission.CAMERA". */
const PERMISSION_NAME = /<uses-permission\s+android:name="([\w.]+)"/g;
/** Captures the type and name in "@drawable/app_logo" or "R.drawable.app_logo", but not "android.R". */
const RESOURCE_REFERENCE = /(?:[">]@|[^.\w]R\.)([a-z]+)[/.]([\w.]+)/g;
/** Captures the type and name in <color name="page">, <string-array name="queries"> or "@+id/row". */
const RESOURCE_DEFINITION = /(?:<(?:string-)?|@\+)([a-z]+)(?: name="|\/)([\w.]+)/g;

export function checkManifestComponents(): string[] {
  const declaredPaths = listCaptures(readText(MANIFEST_PATH), OWN_COMPONENT_NAME).map((name) =>
    path.join(PACKAGE_DIRECTORY, `${name.replaceAll('.', '/')}.kt`),
  );
  const componentPaths = listProjectFiles(PACKAGE_DIRECTORY, '.kt').filter((filePath) =>
    COMPONENT_CLASS.test(readText(filePath)),
  );
  return [
    ...declaredPaths
      .filter((filePath) => !componentPaths.includes(filePath))
      .map((filePath) => `The manifest declares a component that ${filePath} does not define`),
    ...componentPaths
      .filter((filePath) => !declaredPaths.includes(filePath))
      .map((filePath) => `The manifest does not declare the component in ${filePath}`),
  ];
}

/** Reads a library's own manifest, and those of the AAR files in its npm package. */
function readLibraryManifests(sourceDirectory: string): string[] {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).flatMap((name) => {
    const filePath = path.join(sourceDirectory, name);
    if (name.endsWith('.aar')) {
      return new TextDecoder().decode(unzipSync(readFileSync(filePath))[MANIFEST_NAME]);
    }
    return name === path.join('src/main', MANIFEST_NAME) ? readText(filePath) : [];
  });
}

/** The app's manifest must keep or remove each permission that a library merges into it. */
export function checkMergedPermissions(): string[] {
  const listedNames = listCaptures(readText(MANIFEST_PATH), PERMISSION_NAME);
  return listLinkedLibraries().flatMap(({ name, platforms: { android } }) =>
    (android ? readLibraryManifests(android.sourceDir) : [])
      .flatMap((manifest) => listCaptures(manifest, PERMISSION_NAME))
      .filter((permission) => !listedNames.includes(permission))
      .map((permission) => `${name} merges ${permission}, which the manifest does not list`),
  );
}

function listResourceIds(filePath: string, pattern: RegExp): string[] {
  return [...readText(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/** "res/xml-v28/backup_rules.xml" defines "xml/backup_rules". */
function getFileResourceId(filePath: string): string {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return `${type}/${path.parse(filePath).name}`;
}

export function checkResourceReferences(): string[] {
  const definedIds = listProjectFiles(ANDROID_SOURCE_DIRECTORY, '.xml').flatMap((filePath) => [
    getFileResourceId(filePath),
    ...listResourceIds(filePath, RESOURCE_DEFINITION),
  ]);
  return listProjectFiles(ANDROID_SOURCE_DIRECTORY, '.xml', '.kt').flatMap((filePath) =>
    listResourceIds(filePath, RESOURCE_REFERENCE)
      .filter((resourceId) => !definedIds.includes(resourceId))
      .map((resourceId) => `${filePath} references the missing resource ${resourceId}`),
  );
}
