import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { resolveProjectPath } from '../projectPaths';
import { runCommand, runPackageScript, type PhonePlatform } from './commands';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  bytecodeByteCount: number;
  /** Every bundled module, as its source map names it. */
  sourcePaths: string[];
}

function getHermescPath(): string {
  const packageJsonPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const binaryPath = HERMESC_PATHS[process.platform];
  if (binaryPath === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return path.join(path.dirname(packageJsonPath), 'hermesc', binaryPath);
}

/** Bundles and compiles into build/<platform>/, with the options that Gradle passes. */
export async function buildReleaseBundle(
  platform: PhonePlatform,
): Promise<ReleaseBundle> {
  const outputDirectory = resolveProjectPath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await mkdir(outputDirectory, { recursive: true });
  await runPackageScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${resolveProjectPath('index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runCommand(getHermescPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return {
    bytecodeByteCount: (await stat(bytecodePath)).size,
    sourcePaths: sourceMap.sources,
  };
}

/** Builds the Android release bundle and resolves to its Hermes bytecode's size in bytes. */
export async function measureAndroidBytecode(): Promise<number> {
  return (await buildReleaseBundle('android')).bytecodeByteCount;
}
