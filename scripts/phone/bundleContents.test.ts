import { findBundleProblems } from './bundleContents';

test.each([
  '/dev/sampleFleet.ts',
  '/test/builders.ts',
  '/bench/harness/timing.ts',
  '/scripts/projectPaths.ts',
  '/src/domain/dates.test.ts',
])('reports %s', sourcePath => {
  expect(findBundleProblems(['/index.js', sourcePath])).toEqual([
    `The bundle contains ${sourcePath}`,
  ]);
});

test('accepts app code and the dev directory of a library', () => {
  expect(
    findBundleProblems([
      '/index.js',
      '/src/domain/dates.ts',
      '/node_modules/library/dev/index.js',
    ]),
  ).toEqual([]);
});

test('reports a source map with another path form', () => {
  expect(findBundleProblems(['index.js', 'dev/sampleFleet.ts'])).toEqual([
    'The source map does not list /index.js',
  ]);
});
