import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { PhonePlatform } from './commands';

/** React Native's own plugins link it, so autolinking does not list it. */
const REACT_NATIVE = 'react-native';

/** Reports each dependency that has native code for the platform and is not in linkedNames. */
export function findUnlinkedDependencies(
  projectDirectory: string,
  platform: PhonePlatform,
  linkedNames: string[],
): string[] {
  const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(
    readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies)
    .filter(name => name !== REACT_NATIVE && !linkedNames.includes(name))
    .filter(name =>
      existsSync(path.join(projectDirectory, 'node_modules', name, platform)),
    )
    .map(name => `${name} has ${platform} code but is not autolinked`);
}
