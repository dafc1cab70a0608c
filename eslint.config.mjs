import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PACKAGE_NAMES = [
  'domain',
  'services',
  'storage',
  'device',
  'features',
  'ui',
  'screens',
  'mobile',
  'backend',
];
const APP_IMPORTS = ['domain', 'services', 'storage', 'features', 'ui', 'screens'];

/** The workspace packages that each file pattern may import. A later row overrides an earlier one. */
const ALLOWED_IMPORTS = {
  'libs/domain/**': [],
  'libs/mobile/ui/**': [],
  'apps/backend/**': [],
  'libs/mobile/services/**': ['domain'],
  'libs/mobile/storage/**': ['services', 'domain'],
  'libs/mobile/device/**': ['services', 'domain'],
  'libs/mobile/features/**': ['storage', 'services', 'domain'],
  'libs/mobile/screens/**': ['features', 'ui', 'services', 'domain'],
  'apps/mobile/**': APP_IMPORTS,
  'apps/mobile/src/main.tsx': [...APP_IMPORTS, 'device'],
};

function buildImportRule([filePattern, allowedNames]) {
  const forbiddenNames = PACKAGE_NAMES.filter((name) => !allowedNames.includes(name));
  const patterns = [
    {
      group: forbiddenNames.map((name) => `@holdall/${name}`),
      message: `${filePattern} may import only these workspace packages: [${allowedNames.join(', ')}].`,
    },
    {
      regex: '^(\\.\\./)+(dev|test|bench|tools)/',
      message: 'Production code must not import dev/, test/, bench/ or tools/.',
    },
    {
      regex: '^@holdall/[^/]+/|^(\\.\\./)+.*\\bsrc\\b',
      message: 'Import a workspace package by its name.',
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/NAME; Metro bundles the whole barrel.',
    },
    { regex: '^date-fns$', message: 'Import date-fns/NAME; Metro bundles the whole barrel.' },
  ];
  return {
    files: [filePattern],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['build/', 'screenshots/', 'test-results/', 'apps/mobile/{ios,android,vendor}/']),
  eslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/**', 'libs/**'], rules: { 'no-console': 'error' } },
  Object.entries(ALLOWED_IMPORTS).map(buildImportRule),
);
