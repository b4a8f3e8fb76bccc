import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const platforms = ['ios', 'android'] as const;

export type Platform = (typeof platforms)[number];

export const rootDirectory = path.resolve(__dirname, '../..');

/** A release bundle needs an https URL. The bundles of this check are never run. */
const serverUrl = process.env.FOYER_SERVER_URL || 'https://foyer.example';

/** Returns the command's standard output. Throws on a non-zero exit code. */
export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {
      cwd: rootDirectory,
      env: {...process.env, FOYER_SERVER_URL: serverUrl},
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
