import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

// Each layer may import the layers after it, never the ones before it.
const APP_LAYERS = ['app', 'components', 'hooks', 'state', 'services', 'device', 'constants'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidDirectories(directories) {
  return {
    regex: `^(@/|@ptarmigan/|(\\.\\.?/)+)(${directories.join('|')})/`,
    message: 'This import runs against the layer order in docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NO_REACT = {
  regex: '^(react|react-native|zustand)$',
  message: 'services/ and domain/ do not depend on React.',
};
const NO_NODE = { regex: '^node:', message: 'This code runs on the phone, without Node modules.' };
const NO_APP_CODE = { regex: '^@/', message: 'domain/ and server/ do not depend on the app.' };
const NO_DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: 'Import date-fns by subpath: Metro bundles the whole index otherwise.',
};

const layerRules = APP_LAYERS.map((layer, layerIndex) =>
  restrictImports(
    [`${layer}/**`],
    [
      forbidDirectories([...APP_LAYERS.slice(0, layerIndex), 'server', 'scripts', 'dev', 'test']),
      NO_NODE,
      NO_DATE_FNS_INDEX,
      ...(layer === 'device' ? [] : [forbidDirectories(['device/phone'])]),
      ...(layer === 'services' ? [NO_REACT] : []),
    ],
  ),
);

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', '**/dist', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript checks these, and it understands package "exports".
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { property: 'groupBy', object: 'Object', message: 'Hermes has no Object.groupBy.' },
        { property: 'groupBy', object: 'Map', message: 'Hermes has no Map.groupBy.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="View"]:has(JSXAttribute[name.name="aria-live"]):not(:has(JSXAttribute[name.name="collapsable"]))',
          message: 'Android flattens this live region. Use Column, or set collapsable={false}.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.node.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  ...layerRules,
  restrictImports(
    ['index.ts', 'routes.ts', 'start.tsx'],
    [forbidDirectories(['server', 'dev', 'test'])],
  ),
  restrictImports(['server/**'], [NO_APP_CODE, forbidDirectories(['scripts', 'dev', 'test'])]),
  restrictImports(
    ['domain/**'],
    [
      NO_APP_CODE,
      NO_REACT,
      NO_NODE,
      NO_DATE_FNS_INDEX,
      forbidDirectories(['server', 'scripts', 'dev', 'test']),
    ],
  ),
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright fixtures receive a callback named `use`, which is not a React hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
