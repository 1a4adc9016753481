import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'dev/mobile/public']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // What runs on a phone. The types know this method, but Hermes does not.
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/{api,law}/src/**/*.ts'],
    ignores: ['**/*.test.*', 'packages/law/src/help/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Copy, then sort.' }],
    },
  },
  {
    // Jest's mock factories can load modules only with require.
    files: ['{apps,dev}/mobile/**/*.{js,test.ts,test.tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
