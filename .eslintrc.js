/** A feature imports only features with a lower row index. */
const FEATURE_ROWS = [
  ['model', 'settings'],
  ['elements', 'canvas'],
  ['editor'],
  ['views'],
  ['annotations', 'schedules', 'datums', 'underlays'],
  ['drawing', 'scene'],
  ['sheets', 'materials', 'ifc', 'about'],
  ['tools', 'export'],
  ['families'],
  ['projects', 'room-scan'],
  ['workspace'],
];

const featureZones = FEATURE_ROWS.flatMap((row, rowIndex) =>
  row.map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [
      `./${feature}`,
      ...FEATURE_ROWS.slice(0, rowIndex)
        .flat()
        .flatMap(name => ['.', 'domain', 'application'].map(layer => `${name}/${layer}/index.ts`)),
    ],
    message: 'Import only features on lower rows, through their root, domain or application index.',
  })),
);

const layerZones = [
  { target: './src', from: ['./converter', './dev', './test'] },
  { target: './src/shared', from: ['./src/features', './src/app'] },
  { target: './src/features', from: ['./src/app', './src/shared/infrastructure'] },
  {
    target: './src/{shared,features/*}/{domain,application}/**',
    from: [
      './assets/**',
      './src/shared/{ui,services,infrastructure}/**',
      './src/features/*/index.ts',
      './src/features/*/{components,hooks,screens,infrastructure}/**',
    ],
    message: 'The domain and application layers must run without React Native.',
  },
  { target: './src/{shared,features/*}/domain/**', from: './src/features/*/application/**' },
];

const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'crypto',
  'DOMParser',
  'localStorage',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];

const PROPERTIES_MISSING_ON_HERMES = [
  ...['at', 'toSorted', 'formatToParts'].map(property => ({ property })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
];

const LUCIDE_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The index loads every icon. Import each from lucide-react-native/icons/<name>.',
};

const TEST_FILES = ['test/**', '**/tests/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  env: { es2022: true },
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/naming-convention': [
          'error',
          { selector: 'variable', format: ['camelCase', 'PascalCase', 'UPPER_CASE'] },
          { selector: 'function', format: ['camelCase', 'PascalCase'] },
          { selector: 'typeLike', format: ['PascalCase'] },
        ],
        'import/no-duplicates': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
        '@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_INDEX] }],
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES],
      },
    },
    {
      files: ['src/**/{domain,application}/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: ['*react*', 'nativewind'] }],
      },
    },
    { files: ['{converter,dev}/**/*.{js,ts,tsx}'], env: { node: true, browser: true } },
    { files: ['test/**/*.{ts,tsx}'], env: { jest: true } },
  ],
};
