import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws if the command fails. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      encoding: 'utf8',
    },
  );
}
