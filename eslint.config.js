const fs = require('node:fs');
const path = require('node:path');
const reactNative = require('@react-native/eslint-config/flat');
const {importX, createNodeResolver} = require('eslint-plugin-import-x');

const extensions = ['.ts', '.tsx', '.js'];

// A layer may import the layers after it, never those before it.
const appLayers = [
  'navigation',
  'screens',
  'containers',
  'sync',
  'store',
  'api',
  'components',
  'device',
  'context',
  'constants',
  'utils',
];
const serverLayers = ['main.ts', 'app.ts', 'organiser', 'areas', 'platform'];

function createLayerZones(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map(upperLayer => `${root}/${upperLayer}`),
  }));
}

function createScreenAreaZones() {
  return fs.readdirSync(path.join(__dirname, 'src/screens')).map(area => ({
    target: `src/screens/${area}`,
    from: 'src/screens',
    except: [`./${area}`],
  }));
}

const zones = [
  ...createLayerZones('src', appLayers),
  ...createLayerZones('server/src', serverLayers),
  ...createScreenAreaZones(),
  {
    target: [
      'App.tsx',
      ...appLayers
        .filter(layer => layer !== 'device')
        .map(layer => `src/${layer}`),
    ],
    from: 'src/device',
  },
  {target: ['App.tsx', 'src'], from: ['server', 'dev', 'test', 'bench']},
  {target: 'server/src', from: ['src', 'dev', 'test', 'bench']},
  {target: 'contract/src', from: ['src', 'server', 'dev', 'test', 'bench']},
];

module.exports = [
  {ignores: ['android', 'ios', 'build', '**/dist', 'test-results']},
  ...reactNative,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': extensions,
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createNodeResolver({extensions})],
    },
    rules: {
      curly: 'error',
      'no-void': ['error', {allowAsStatement: true}],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {basePath: __dirname, zones}],
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            ['external', 'internal'],
            'parent',
            ['sibling', 'index'],
          ],
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  {
    files: ['test/**'],
    rules: {
      'no-empty-pattern': 'off',
      'jest/valid-expect': ['error', {maxArgs: 2}],
    },
  },
];
