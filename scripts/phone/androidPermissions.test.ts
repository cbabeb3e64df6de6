import { findPermissionProblems } from './androidPermissions';
import { runInTestProject } from './testProject';

const APP_MAIN = 'android/app/src/main/AndroidManifest.xml';
const APP_RELEASE = 'android/app/src/release/AndroidManifest.xml';
const APP_DEBUG = 'android/app/src/debug/AndroidManifest.xml';
const LIBRARY_MAIN = 'library/src/main/AndroidManifest.xml';
const INTERNET =
  '<uses-permission android:name="android.permission.INTERNET" />';
const INTERNET_REMOVAL = INTERNET.replace('/>', 'tools:node="remove" />');
const INTERNET_PROBLEM =
  'library declares android.permission.INTERNET, which is neither allowed nor removed';

function checkManifests(manifestBodies) {
  const files = Object.fromEntries(
    Object.entries(manifestBodies).map(([path, body]) => [
      path,
      `<manifest>${body}</manifest>`,
    ]),
  );
  return runInTestProject(files, directory =>
    findPermissionProblems(directory, [
      { name: 'library', directory: `${directory}/library` },
    ]),
  );
}

test('reports a permission that a library adds', () => {
  expect(checkManifests({ [LIBRARY_MAIN]: INTERNET })).toEqual([
    INTERNET_PROBLEM,
  ]);
});

test('reports a permission that the app declares itself', () => {
  expect(checkManifests({ [APP_MAIN]: INTERNET })).toEqual([
    expect.stringContaining('android/app declares android.permission.INTERNET'),
  ]);
});

test('accepts an allowed permission', () => {
  const vibrate = INTERNET.replace('INTERNET', 'VIBRATE');
  expect(checkManifests({ [LIBRARY_MAIN]: vibrate })).toEqual([]);
});

test.each([APP_MAIN, APP_RELEASE])(
  'accepts a permission that %s removes',
  path => {
    expect(
      checkManifests({ [LIBRARY_MAIN]: INTERNET, [path]: INTERNET_REMOVAL }),
    ).toEqual([]);
  },
);

test('does not count a removal in the debug manifest', () => {
  expect(
    checkManifests({ [LIBRARY_MAIN]: INTERNET, [APP_DEBUG]: INTERNET_REMOVAL }),
  ).toEqual([INTERNET_PROBLEM]);
});

test('does not count a removal that is commented out', () => {
  expect(
    checkManifests({
      [LIBRARY_MAIN]: INTERNET,
      [APP_MAIN]: `<!-- ${INTERNET_REMOVAL} -->`,
    }),
  ).toEqual([INTERNET_PROBLEM]);
});

test('reads uses-permission-sdk-23 elements', () => {
  const element = INTERNET.replace('uses-permission', 'uses-permission-sdk-23');
  expect(checkManifests({ [LIBRARY_MAIN]: element })).toEqual([
    INTERNET_PROBLEM,
  ]);
});

test('reads the alternative manifest of a library', () => {
  expect(
    checkManifests({ 'library/src/main/AndroidManifestNew.xml': INTERNET }),
  ).toEqual([INTERNET_PROBLEM]);
});
