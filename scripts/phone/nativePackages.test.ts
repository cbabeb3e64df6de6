import { findUnlinkedDependencies } from './nativePackages';
import { runInTestProject } from './testProject';

const PROJECT_FILES = {
  'package.json': JSON.stringify({ dependencies: { camera: '1', zod: '4' } }),
  'node_modules/camera/android/build.gradle': '',
  'node_modules/zod/index.js': '',
};

function checkLinking(platform, linkedNames) {
  return runInTestProject(PROJECT_FILES, directory =>
    findUnlinkedDependencies(directory, platform, linkedNames),
  );
}

test('reports a native dependency that is not linked', () => {
  expect(checkLinking('android', [])).toEqual([
    'camera has android code but is not autolinked',
  ]);
});

test('accepts a native dependency that is linked', () => {
  expect(checkLinking('android', ['camera'])).toEqual([]);
});

test('ignores a dependency without code for the platform', () => {
  expect(checkLinking('ios', [])).toEqual([]);
});
