import { build } from 'plist';
import { runInTestProject } from './testProject';
import { findUsageDescriptionProblems } from './usageDescriptions';

const DESCRIPTIONS = {
  NSCameraUsageDescription: 'Takes a photo.',
  NSPhotoLibraryUsageDescription: 'Adds a photo.',
};

function checkProject({
  descriptions = DESCRIPTIONS,
  handlers = "'Camera', 'PhotoLibrary'",
}) {
  return runInTestProject(
    {
      'ios/Quadbay/Info.plist': build(descriptions),
      'ios/Podfile': `setup_permissions([${handlers}])`,
    },
    findUsageDescriptionProblems,
  );
}

test('accepts handlers that have their descriptions', () => {
  expect(checkProject({})).toEqual([]);
});

test('reports a missing description', () => {
  const descriptions = { NSCameraUsageDescription: 'Takes a photo.' };
  expect(checkProject({ descriptions })).toEqual([
    'Info.plist has no NSPhotoLibraryUsageDescription',
  ]);
});

test('reports an empty description', () => {
  const descriptions = { ...DESCRIPTIONS, NSCameraUsageDescription: '' };
  expect(checkProject({ descriptions })).toEqual([
    'Info.plist has no NSCameraUsageDescription',
  ]);
});

test('reports a handler that is commented out', () => {
  expect(
    checkProject({ handlers: "\n# 'Camera',\n'PhotoLibrary',\n" }),
  ).toEqual(['Podfile does not set up the Camera handler']);
});

test('reports a handler whose description key is unknown', () => {
  expect(
    checkProject({ handlers: "'Camera', 'PhotoLibrary', 'Microphone'" }),
  ).toEqual([expect.stringContaining('Microphone handler')]);
});
