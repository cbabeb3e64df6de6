import { build } from 'plist';
import { findFontProblems } from './fonts';
import { runInTestProject } from './testProject';

const INFO_PLIST = 'ios/Quadbay/Info.plist';
const XCODE_PROJECT = 'ios/Quadbay.xcodeproj/project.pbxproj';
const GRADLE_SCRIPT = 'android/app/build.gradle';

const PROJECT_FILES = {
  'src/assets/fonts/Text.ttf': '',
  'src/assets/fonts/OFL.txt': '',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/Icons.ttf':
    '',
  [INFO_PLIST]: build({ UIAppFonts: ['Text.ttf', 'Icons.ttf'] }),
  [XCODE_PROJECT]: 'A1 /* Text.ttf in Resources */,',
  [GRADLE_SCRIPT]: 'sourceSets.main.assets.srcDirs += "../../src/assets"',
};

function checkProject(changedFiles) {
  return runInTestProject(
    { ...PROJECT_FILES, ...changedFiles },
    findFontProblems,
  );
}

test('accepts fonts that both projects embed', () => {
  expect(checkProject({})).toEqual([]);
});

test('reports a font that UIAppFonts omits', () => {
  expect(
    checkProject({ [INFO_PLIST]: build({ UIAppFonts: ['Text.ttf'] }) }),
  ).toEqual(['UIAppFonts does not list Icons.ttf']);
});

test('reports a registered font without a file', () => {
  const UIAppFonts = ['Text.ttf', 'Icons.ttf', 'Bold.ttf'];
  expect(checkProject({ [INFO_PLIST]: build({ UIAppFonts }) })).toEqual([
    'UIAppFonts lists Bold.ttf, which does not exist',
  ]);
});

test('reports a font that is declared but not in the resources phase', () => {
  expect(
    checkProject({ [XCODE_PROJECT]: 'A1 /* Text.ttf in Resources */ = {};' }),
  ).toEqual(['The Xcode target does not copy Text.ttf']);
});

test('reports a Gradle script without the asset directory', () => {
  expect(checkProject({ [GRADLE_SCRIPT]: '' })).toEqual([
    'build.gradle does not package src/assets/fonts',
  ]);
});
