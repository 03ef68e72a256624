import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI in `projectDirectory`, and exits with its status if it fails. */
export function runExpo(projectDirectory: string, expoArguments: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
