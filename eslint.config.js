const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const FEATURES = [
  'shell',
  'library',
  'recents',
  'settings',
  'reader',
  'diagram',
  'editor',
  'export',
];

/** Code in `target` may import only the `allowed` parts of src/. */
const layer = (target, ...allowed) => ({
  target,
  from: './src',
  except: allowed.map((part) => `./${part}`),
  message: 'Imports run one way: see docs/architecture.md.',
});

const belowFeatures = ['core', 'library', 'theme', 'ui', 'generated', 'services.ts'];

const zones = [
  layer('./src/core', 'core'),
  layer('./src/theme', 'theme', 'generated'),
  layer('./src/library', 'library', 'core'),
  layer('./src/adapters', 'adapters', 'core'),
  layer('./src/ui', 'ui', 'theme'),
  layer('./src/features/shared', 'features/shared', ...belowFeatures),
  ...FEATURES.map((name) =>
    layer(`./src/features/${name}`, `features/${name}`, 'features/shared', ...belowFeatures),
  ),
  layer('./page', 'core', 'theme/tokens.ts'),
  { target: ['./app/**/!(+native-intent).tsx', './src/*.{ts,tsx}'], from: './src/adapters' },
  { target: ['./index.tsx', './app', './src', './page'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['src/generated', 'android', 'ios', 'test-results', '**/dist', '**/.expo']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the one module that you need: Metro bundles the whole barrel.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
