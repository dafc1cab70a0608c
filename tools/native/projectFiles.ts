import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../reactNativeCli';

export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
export const ANDROID_SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main');

/** Returns absolute paths. Files that Git ignores, such as Pods, are left out. */
export function listProjectFiles(directory: string, ...suffixes: string[]): string[] {
  const output = execFileSync('git', ['ls-files', '--cached', '--others', '--exclude-standard'], {
    cwd: directory,
    encoding: 'utf8',
  });
  return output
    .split('\n')
    .filter((relativePath) => suffixes.some((suffix) => relativePath.endsWith(suffix)))
    .map((relativePath) => path.join(directory, relativePath))
    .filter(existsSync);
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

/** Returns the serialized nodes that `xpath` selects; each must fit on one line. */
export function queryXml(filePath: string, xpath: string): string[] {
  // xmllint exits with an error status for an empty result, so the status is not checked.
  const { stdout } = spawnSync('xmllint', ['--nonet', '--xpath', xpath, filePath], {
    encoding: 'utf8',
  });
  return stdout.split('\n').filter((line) => line !== '');
}
