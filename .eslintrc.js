const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context', 'theme'];

const RESTRICTED_SOURCE_PATTERNS = [
  {
    group: ['**/dev/*', '**/test/*', '**/relay/*'],
    message: 'src/ must not import dev/, test/ or relay/.',
  },
  {
    group: ['@services/native/*', '**/services/native/*', './native/*'],
    message: 'Only index.js imports services/native/.',
  },
];

const RESTRICTED_SOURCE_PATHS = [
  {
    name: 'lucide-react-native',
    message: 'Import single icons in components/ui/icons.ts.',
    allowTypeImports: true,
  },
];

/** Returns an override that forbids `files` to import `layers` and `packages`. */
function restrictImports(files, { layers = [], packages = [] } = {}) {
  const layerPatterns = layers.map((layer) => ({
    group: [`@${layer}/*`],
    message: 'Imports point one way: screens, hooks, store, api and services, domain.',
  }));
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [...RESTRICTED_SOURCE_PATHS, ...packages],
          patterns: [...RESTRICTED_SOURCE_PATTERNS, ...layerPatterns],
        },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  ignorePatterns: ['/android/', '/ios/', '/dist/', '/vendor/'],
  env: { es2022: true },
  rules: {
    '@typescript-eslint/consistent-type-imports': 'error',
  },
  overrides: [
    {
      files: ['*.js'],
      env: { node: true },
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '**/test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', '**/test/**'],
      env: { jest: true },
      rules: { 'jest/expect-expect': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': ['error', 'structuredClone', 'crypto', 'document', 'window'],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        ],
      },
    },
    restrictImports(['src/**']),
    restrictImports(['src/components/**', 'src/context/**', 'src/hooks/**'], {
      layers: ['screens'],
    }),
    restrictImports(['src/store/**'], { layers: UI_LAYERS }),
    restrictImports(['src/api/**', 'src/services/**', 'src/i18n/**'], {
      layers: [...UI_LAYERS, 'store'],
    }),
    restrictImports(['src/domain/**'], {
      layers: [...UI_LAYERS, 'store', 'api', 'services'],
      packages: ['react', 'react-native'],
    }),
  ],
};
