import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Runs `executable` in the project directory and returns its stdout. Throws for a nonzero exit code. */
export function runExecutable(
  executable: string,
  commandArguments: string[],
): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}

export function runReactNativeCli(commandArguments: string[]): string {
  const cliPath = require.resolve('@react-native-community/cli/build/bin.js');
  return runExecutable(process.execPath, [cliPath, ...commandArguments]);
}
