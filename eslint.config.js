const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const OUTSIDE_APP = ['**/dev/**', '**/test/**', '**/bench/**'];
const NATIVE_ADAPTERS = ['**/platform/native/**'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];

function matchLayers(layers) {
  return layers.map(layer => `**/${layer}/**`);
}

function restrictImports(files, group) {
  const message =
    'Imports run one way: screens → store → services → domain. See docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...OUTSIDE_APP, ...group], message }] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'screenshots', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**'], NATIVE_ADAPTERS),
  restrictImports(
    ['src/{screens,components,hooks,navigation}/**'],
    [...NATIVE_ADAPTERS, ...matchLayers(['services'])],
  ),
  restrictImports(
    ['src/store/**'],
    [...NATIVE_ADAPTERS, ...matchLayers(UI_LAYERS)],
  ),
  restrictImports(
    ['src/services/**'],
    [...NATIVE_ADAPTERS, ...matchLayers([...UI_LAYERS, 'store'])],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      'react',
      'react-native',
      ...matchLayers([...UI_LAYERS, 'store', 'services', 'platform']),
    ],
  ),
];
