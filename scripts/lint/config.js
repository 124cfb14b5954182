import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { architectureRules, TEST_FILES } from './architecture.js';

/**
 * @param {string} root
 * @returns {import('eslint').Linter.Config[]}
 */
export function lintConfig(root) {
  return defineConfig(
    globalIgnores([
      '{dist,data,test-results,playwright-report}/',
      'mobile/{.expo,dist,android,ios}/',
      'mobile/*-env.d.ts',
    ]),
    { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
    {
      files: ['**/*.{js,ts,tsx}'],
      extends: [
        typescript.configs.recommended,
        importPlugin.flatConfigs.recommended,
        importPlugin.flatConfigs.typescript,
      ],
      rules: {
        eqeqeq: ['error', 'smart'],
        'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
        // The compiler checks these, and here they would parse every library.
        'import/default': 'off',
        'import/export': 'off',
        'import/named': 'off',
        'import/namespace': 'off',
        'import/no-named-as-default': 'off',
        'import/no-named-as-default-member': 'off',
        'import/no-unresolved': 'off',
      },
    },
    {
      files: ['**/*.{ts,tsx}'],
      ignores: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      // Metro, Babel and Jest load their settings and mocks as CommonJS.
      files: ['mobile/**/*.js', ...TEST_FILES.map((pattern) => ['mobile/**', pattern])],
      languageOptions: {
        globals: { __dirname: 'readonly', globalThis: 'readonly', jest: 'readonly' },
      },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    architectureRules(root),
  );
}
