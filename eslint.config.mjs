import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this, although Node and Chromium do.';
const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Source must not import tooling.',
};

/** Forbids imports from `layers` and of `packages` in `files`. */
function restrictImports(files, layers, packages = []) {
  const layerImports = {
    group: [
      ...layers.map(layer => `**/${layer}/**`),
      ...packages,
      '!**/services',
      '!**/services/api.generated',
    ],
    message: 'Imports run one way: screens, hooks and components, services and store, domain.',
  };
  const iconBarrel = {
    name: '@solar-icons/react-native',
    message: 'Import icons one by one: Metro does not tree-shake.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [iconBarrel], patterns: [TOOLING_IMPORTS, layerImports]},
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/dist', 'src/services/api.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['*.js', '*.mjs'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
        __DEV__: 'readonly',
      },
    },
  },
  {files: ['*.js', 'test/**', 'e2e/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['src/**', 'server/src/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'no-restricted-imports': ['error', {patterns: [TOOLING_IMPORTS]}],
    },
  },
  {
    files: ['src/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'URL'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map(property => ({property, message: HERMES_MESSAGE})),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/{hooks,components}/**'], ['screens']),
  restrictImports(
    ['src/{services,store,adapters}/**'],
    ['screens', 'components', 'hooks', 'navigation'],
  ),
  restrictImports(
    ['src/domain/**'],
    ['screens', 'components', 'hooks', 'navigation', 'services', 'store', 'adapters'],
    ['react', 'react-native*', '@react-native*', 'axios'],
  ),
);
