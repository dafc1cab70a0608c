import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  MODULES_DIRECTORY,
  runCodegen,
  runReactNative,
  WORKSPACE_DIRECTORY,
} from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'build/mobile');
const ENTRY_PATHS = { release: 'apps/mobile/index.js', debug: 'dev/phone/index.ts' };
const DEVELOPMENT_DIRECTORY_NAMES = ['dev', 'test', 'bench', 'tools'];
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function printSize(filePath: string): void {
  const megabytes = (statSync(filePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(WORKSPACE_DIRECTORY, filePath)}: ${megabytes} MB`);
}

/** Returns the bundle's path. The script's own arguments, such as --max-workers, go to Metro. */
function buildBundle(platform: 'ios' | 'android', variant: keyof typeof ENTRY_PATHS): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.${variant}.js`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${path.join(WORKSPACE_DIRECTORY, ENTRY_PATHS[variant])}`,
    `--dev=${variant === 'debug'}`,
    // Xcode and Gradle also leave minification to the Hermes compiler.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}.${variant}.assets`)}`,
    ...process.argv.slice(2),
  ]);
  printSize(bundlePath);
  return bundlePath;
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const modulePaths = sourceMap.sources.map((source) => path.relative(WORKSPACE_DIRECTORY, source));
  if (!modulePaths.includes(path.normalize(ENTRY_PATHS.release))) {
    throw new Error(`The source map of ${bundlePath} does not list ${ENTRY_PATHS.release}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_DIRECTORY_NAMES.some((name) => modulePath.startsWith(name + path.sep)),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (compilerPath === undefined) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', compilerPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  printSize(bytecodePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));
for (const platform of ['ios', 'android'] as const) {
  const bundlePath = buildBundle(platform, 'release');
  assertNoDevelopmentModules(bundlePath);
  compileBytecode(bundlePath);
}
// dev/ has no platform-specific file, so one platform covers it.
buildBundle('ios', 'debug');
