import { globSync } from 'tinyglobby';

/** Returns the sorted absolute paths of the files in `directory` that match the glob `patterns`. */
export function listFiles(directory: string, patterns: string | string[]): string[] {
  return globSync(patterns, { cwd: directory, absolute: true }).sort();
}
