import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readInfoPlist } from './infoPlist';

/** The handlers of react-native-permissions that the app requests, and their Info.plist keys. */
const USAGE_DESCRIPTION_KEYS: Record<string, string> = {
  Camera: 'NSCameraUsageDescription',
  PhotoLibrary: 'NSPhotoLibraryUsageDescription',
};

function readPermissionHandlers(projectDirectory: string): string[] {
  const podfile = readFileSync(
    path.join(projectDirectory, 'ios/Podfile'),
    'utf8',
  );
  const handlerList = /^setup_permissions\(\[(.*?)\]\)/ms.exec(podfile)?.[1];
  return handlerList?.replace(/#.*/g, '').match(/\w+/g) ?? [];
}

/** iOS ends an app that requests a permission without its usage description. */
export function findUsageDescriptionProblems(
  projectDirectory: string,
): string[] {
  const infoPlist = readInfoPlist(projectDirectory);
  const handlers = readPermissionHandlers(projectDirectory);
  return [
    ...Object.values(USAGE_DESCRIPTION_KEYS)
      .filter(key => !infoPlist[key])
      .map(key => `Info.plist has no ${key}`),
    ...Object.keys(USAGE_DESCRIPTION_KEYS)
      .filter(handler => !handlers.includes(handler))
      .map(handler => `Podfile does not set up the ${handler} handler`),
    ...handlers
      .filter(handler => !(handler in USAGE_DESCRIPTION_KEYS))
      .map(
        handler =>
          `Podfile sets up the ${handler} handler, which has no entry in USAGE_DESCRIPTION_KEYS`,
      ),
  ];
}
