import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the first of `names` on PATH. Without one, exits with a line naming the prerequisite. */
export function requireExecutable(...names: [string, ...string[]]): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    console.error(`Missing prerequisite: ${names[0]} is not on PATH.`);
    process.exit(1);
  }
  return executablePath;
}
