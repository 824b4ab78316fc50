const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const restrictImports = (...patterns) => [
  'error',
  {
    paths: [
      {
        name: 'lucide-react-native',
        message: 'Import lucide-react-native/icons/<name>: the index is 2 MB.',
        allowTypeImports: true,
      },
    ],
    patterns: [
      { group: ['**/dev/**'], message: 'Release code cannot import dev/.' },
      ...patterns,
    ],
  },
];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'server/',
      'src/store/api/schema.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // List components take render functions as props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      '@typescript-eslint/no-restricted-imports': restrictImports(),
    },
  },
  {
    files: ['src/screens/**/*.ts?(x)', 'src/components/**/*.ts?(x)'],
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictImports({
        group: ['axios'],
        message: 'Use a query hook from src/store/api.',
      }),
    },
  },
  {
    files: ['src/valuation/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictImports({
        group: ['react', 'react-*'],
        message: 'Valuation rules are pure functions.',
      }),
    },
  },
];
