import path from 'node:path';
import { MOBILE_DIRECTORY } from '../reactNativeCli';
import { listCaptures, readText } from './projectFiles';
import { XCODE_PROJECT_PATH } from './xcodeTargets';

/** Captures the version in `MARKETING_VERSION = 1.0.0;` or `versionName "1.0.0"`. */
const VERSION_SETTING = /(?:MARKETING_VERSION = |versionName ")([\d.]+)/g;

/** The About screen shows the version in package.json, and the stores show the native ones. */
export function checkVersions(): string[] {
  const packagePath = path.join(MOBILE_DIRECTORY, 'package.json');
  const { version } = JSON.parse(readText(packagePath)) as { version: string };
  const gradlePath = path.join(MOBILE_DIRECTORY, 'android/app/build.gradle');
  return [XCODE_PROJECT_PATH, gradlePath].flatMap((filePath) => {
    const versions = [...new Set(listCaptures(readText(filePath), VERSION_SETTING))].join();
    return versions === version
      ? []
      : `${filePath} has versions [${versions}]; expected ${version}`;
  });
}
