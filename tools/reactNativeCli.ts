import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const WORKSPACE_DIRECTORY = path.resolve(__dirname, '..');
export const MOBILE_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'apps/mobile');
export const MODULES_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'node_modules');

/** Runs `react-native` in the app's directory, and returns its standard output. */
export function runReactNative(cliArguments: string[]): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  const { status, stdout } = spawnSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(`react-native ${cliArguments.join(' ')} exited with status ${status}`);
  }
  return stdout;
}

export function runCodegen(outputDirectory: string): void {
  runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
}
