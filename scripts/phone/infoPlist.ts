import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, type PlistObject } from 'plist';

export function readInfoPlist(projectDirectory: string): PlistObject {
  const plistPath = path.join(projectDirectory, 'ios/Quadbay/Info.plist');
  return parse(readFileSync(plistPath, 'utf8')) as PlistObject;
}
