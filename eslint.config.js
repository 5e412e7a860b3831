const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', '**/*.spec.ts'];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Production code imports nothing from dev/.',
};
const PLATFORM_IMPORTS = {
  group: ['**/platform/**'],
  message: 'Only entry points import src/platform. Use PlatformServices.',
};
const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@bugsnag/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-maps',
    'react-native-view-shot',
    'expo-*',
    '!expo-font',
    '!expo-linear-gradient',
    '!expo-splash-screen',
    '!expo-status-bar',
  ],
  message: 'Only src/platform imports a library that needs a fake.',
};
const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', 'zustand'],
  message: 'src/domain is pure TypeScript.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '.local', '**/.expo', '**/dist', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and the rules parse every imported module again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**'], [DEV_IMPORTS, PLATFORM_IMPORTS, NATIVE_LIBRARY_IMPORTS]),
  restrictImports(['index.ts', 'src/platform/**'], [DEV_IMPORTS]),
  restrictImports(
    ['src/domain/**'],
    [DEV_IMPORTS, PLATFORM_IMPORTS, NATIVE_LIBRARY_IMPORTS, FRAMEWORK_IMPORTS],
  ),
  {
    files: ['App.tsx', 'index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'The app has no browser-specific branch.' },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy|DisplayNames)$/]',
          message: 'Hermes does not implement this API.',
        },
      ],
    },
  },
]);
