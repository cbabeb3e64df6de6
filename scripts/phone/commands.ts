import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../projectPaths';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the standard output. Rejects, with the standard error, on a non-zero exit code. */
export async function runCommand(
  executablePath: string,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    executablePath,
    commandArguments,
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  return stdout;
}

export function runPackageScript(
  modulePath: string,
  scriptArguments: string[],
): Promise<string> {
  return runCommand(process.execPath, [
    require.resolve(modulePath),
    ...scriptArguments,
  ]);
}
