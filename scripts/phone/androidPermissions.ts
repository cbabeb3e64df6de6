import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LinkedPackage } from './autolinking';

const ALLOWED_PERMISSIONS = ['android.permission.VIBRATE'];
const PERMISSION_TAG_NAMES = ['uses-permission', 'uses-permission-sdk-23'];
const RELEASE_SOURCE_SETS = ['main', 'release'];
/** Also matches the AndroidManifestNew.xml that some libraries select in Gradle. */
const MANIFEST_NAME_PATTERN = /^AndroidManifest.*\.xml$/;

interface PermissionEntry {
  name: string;
  isRemoved: boolean;
}

function parsePermissions(manifestXml: string): PermissionEntry[] {
  const manifest = new DOMParser().parseFromString(manifestXml, 'text/xml');
  return PERMISSION_TAG_NAMES.flatMap(tagName =>
    Array.from(manifest.getElementsByTagName(tagName), element => ({
      name: element.getAttribute('android:name') ?? '',
      isRemoved: element.getAttribute('tools:node') === 'remove',
    })),
  );
}

function readReleasePermissions(gradleDirectory: string): PermissionEntry[] {
  return RELEASE_SOURCE_SETS.map(name =>
    path.join(gradleDirectory, 'src', name),
  )
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory)
        .filter(name => MANIFEST_NAME_PATTERN.test(name))
        .map(name => readFileSync(path.join(directory, name), 'utf8')),
    )
    .flatMap(parsePermissions);
}

/**
 * Reports each permission that the release build would request and that is not
 * allowed. The manifests of Maven dependencies are not available to read.
 */
export function findPermissionProblems(
  projectDirectory: string,
  linkedPackages: LinkedPackage[],
): string[] {
  const app = {
    name: 'android/app',
    directory: path.join(projectDirectory, 'android/app'),
  };
  const removedNames = readReleasePermissions(app.directory)
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);
  const acceptedNames = [...ALLOWED_PERMISSIONS, ...removedNames];
  return [app, ...linkedPackages].flatMap(({ name, directory }) =>
    readReleasePermissions(directory)
      .filter(
        permission =>
          !permission.isRemoved && !acceptedNames.includes(permission.name),
      )
      .map(
        permission =>
          `${name} declares ${permission.name}, which is neither allowed nor removed`,
      ),
  );
}
