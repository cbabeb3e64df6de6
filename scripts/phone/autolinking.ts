import { runPackageScript, type PhonePlatform } from './commands';

export interface LinkedPackage {
  name: string;
  /** The package's Gradle project directory on Android, and its root or podspec directory on iOS. */
  directory: string;
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { root: string; platforms: { android?: { sourceDir: string } | null } }
  >;
}

interface ExpoModulesConfig {
  modules: {
    packageName: string;
    projects?: { sourceDir: string }[];
    pods?: { podspecDir: string }[];
  }[];
}

async function runAutolinking<Config>(
  command: string,
  platform: string,
): Promise<Config> {
  return JSON.parse(
    await runPackageScript('expo/bin/autolinking', [
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );
}

/** Lists the React Native libraries and Expo modules that Gradle or CocoaPods would link. */
export async function listLinkedPackages(
  platform: PhonePlatform,
): Promise<LinkedPackage[]> {
  const { dependencies } = await runAutolinking<ReactNativeConfig>(
    'react-native-config',
    platform,
  );
  const { modules } = await runAutolinking<ExpoModulesConfig>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const libraries = Object.entries(dependencies).map(([name, library]) => ({
    name,
    directory: library.platforms.android?.sourceDir ?? library.root,
  }));
  const expoModules = modules.flatMap(
    ({ packageName, projects = [], pods = [] }) =>
      [
        ...projects.map(project => project.sourceDir),
        ...pods.map(pod => pod.podspecDir),
      ].map(directory => ({ name: packageName, directory })),
  );
  return [...libraries, ...expoModules];
}
