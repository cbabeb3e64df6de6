import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readInfoPlist } from './infoPlist';

const APP_FONT_DIRECTORY = 'src/assets/fonts';
/** The package's podspec and Gradle file copy these fonts. iOS still needs them in UIAppFonts. */
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const GRADLE_ASSETS_PATTERN =
  /^\s*sourceSets\.main\.assets\.srcDirs \+= "\.\.\/\.\.\/src\/assets"/m;

function listFonts(directory: string): string[] {
  return readdirSync(directory).filter(name => name.endsWith('.ttf'));
}

function findIosFontProblems(projectDirectory: string): string[] {
  const appFonts = listFonts(path.join(projectDirectory, APP_FONT_DIRECTORY));
  const iconFonts = listFonts(path.join(projectDirectory, ICON_FONT_DIRECTORY));
  const fonts = [...appFonts, ...iconFonts];
  const registeredFonts = (readInfoPlist(projectDirectory).UIAppFonts ??
    []) as string[];
  const xcodeProject = readFileSync(
    path.join(projectDirectory, 'ios/Quadbay.xcodeproj/project.pbxproj'),
    'utf8',
  );
  return [
    ...fonts
      .filter(font => !registeredFonts.includes(font))
      .map(font => `UIAppFonts does not list ${font}`),
    ...registeredFonts
      .filter(font => !fonts.includes(font))
      .map(font => `UIAppFonts lists ${font}, which does not exist`),
    // The comma distinguishes the build phase's entry from the file's declaration.
    ...appFonts
      .filter(font => !xcodeProject.includes(`/* ${font} in Resources */,`))
      .map(font => `The Xcode target does not copy ${font}`),
  ];
}

function findAndroidFontProblems(projectDirectory: string): string[] {
  const gradleScript = readFileSync(
    path.join(projectDirectory, 'android/app/build.gradle'),
    'utf8',
  );
  return GRADLE_ASSETS_PATTERN.test(gradleScript)
    ? []
    : [`build.gradle does not package ${APP_FONT_DIRECTORY}`];
}

export function findFontProblems(projectDirectory: string): string[] {
  return [
    ...findAndroidFontProblems(projectDirectory),
    ...findIosFontProblems(projectDirectory),
  ];
}
