// Writes the version and the licences that About shows. With --check, fails when they are outdated.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { NATIVE_LIBRARIES, type NativeLibrary } from './licences/nativeLibraries';

const APP_DIRECTORY = realpathSync('apps/mobile');
const FONT_DIRECTORY = join(APP_DIRECTORY, 'assets/fonts');
const FONT_LICENCE_SUFFIX = '-OFL.txt';
const LICENCE_TEXT_DIRECTORY = 'tools/licences';
const OUTPUT_PATH = 'libs/mobile/screens/src/settings/about.generated.json';

/** Compilers and Node-only code that libraries declare as dependencies: "@babel/traverse". */
const UNBUNDLED_PACKAGE =
  /^(@babel\/(?!runtime$)|babel-|@jridgewell\/|@types\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|convert-source-map|follow-redirects|hermes-compiler|https-proxy-agent|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$)/;
/** "LICENSE", "LICENSE-MIT.txt", "NOTICE". */
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
/** A blank line, or a line of dashes or equals signs. */
const PARAGRAPH_SEPARATOR = /\n[\s=-]*\n/;
const WHITESPACE_RUN = /\s+/g;
/** The boundaries in "PlusJakartaSans". */
const WORD_BOUNDARY = /(?<=[a-z])(?=[A-Z])/g;

interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  homepage?: string;
  dependencies?: Record<string, string>;
}

interface LicenceNotice {
  name: string;
  licence: string;
  text: string;
  platform?: NativeLibrary['platform'];
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

function resolvePackageDirectory(name: string, importerDirectory: string): string {
  // require.resolve fails for a package whose "exports" omits package.json.
  const searchPaths = createRequire(join(importerDirectory, 'package.json')).resolve.paths(
    `${name}/`,
  );
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (directory === undefined) {
    throw new Error(`Package ${name} is not installed for ${importerDirectory}; run npm ci`);
  }
  return realpathSync(directory);
}

function listPackageDirectories(): string[] {
  // Babel adds imports of its runtime to the bundle.
  const directories = new Set([
    APP_DIRECTORY,
    resolvePackageDirectory('@babel/runtime', APP_DIRECTORY),
  ]);
  // The iteration also visits the directories that it adds.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !UNBUNDLED_PACKAGE.test(name))
      .forEach((name) => directories.add(resolvePackageDirectory(name, directory)));
  }
  return [...directories];
}

/** Removes the line breaks inside paragraphs, which do not fit a phone's width. */
function readParagraphs(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) => paragraph.replace(WHITESPACE_RUN, ' ').trim())
    .join('\n\n');
}

/** For a package that names its licence but ships no licence file. */
function describeLicence({ name, license, author, homepage }: PackageManifest): string {
  const authorName = typeof author === 'object' ? author.name : author;
  return [
    `Copyright (c) ${authorName ?? `the authors of ${name}`}`,
    `Released under the ${license} licence: https://spdx.org/licenses/${license}`,
    ...(homepage === undefined ? [] : [homepage]),
  ].join('\n\n');
}

function readPackageNotice(directory: string): LicenceNotice {
  const manifest = readManifest(directory);
  if (manifest.license === undefined) {
    throw new Error(`Package ${manifest.name} declares no license`);
  }
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readParagraphs(join(directory, fileName)));
  const text = texts.length > 0 ? texts.join('\n\n') : describeLicence(manifest);
  return { name: manifest.name, licence: manifest.license, text };
}

function readNativeNotice({ copyright, ...library }: NativeLibrary): LicenceNotice {
  const terms = readParagraphs(join(LICENCE_TEXT_DIRECTORY, `${library.licence}.txt`));
  return { ...library, text: copyright === undefined ? terms : `${copyright}\n\n${terms}` };
}

function listLibraryNotices(): LicenceNotice[] {
  const notices = listPackageDirectories()
    .filter((directory) => !readManifest(directory).name.startsWith('@holdall/'))
    .map(readPackageNotice)
    .concat(NATIVE_LIBRARIES.map(readNativeNotice));
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  return [...noticesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

function listFontNotices(): LicenceNotice[] {
  return readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(FONT_LICENCE_SUFFIX))
    .sort()
    .map((fileName) => ({
      name: fileName.replace(FONT_LICENCE_SUFFIX, '').replace(WORD_BOUNDARY, ' '),
      licence: 'OFL-1.1',
      text: readParagraphs(join(FONT_DIRECTORY, fileName)),
    }));
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const about = {
  version: readManifest(APP_DIRECTORY).version,
  fonts: listFontNotices(),
  libraries: listLibraryNotices(),
};
const output = `${JSON.stringify(about, null, 2)}\n`;

if (!options.check) {
  writeFileSync(OUTPUT_PATH, output);
  console.log(`Wrote ${about.fonts.length + about.libraries.length} licences to ${OUTPUT_PATH}`);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is outdated; run npm run licences`);
  process.exitCode = 1;
}
