const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'database'];
const LEAF_DIRECTORIES = ['types', 'constants', 'utils'];
const SHIPPED_DIRECTORIES = [...LAYERS, ...LEAF_DIRECTORIES, 'adapters'];

function toPaths(directories) {
  return directories.map((directory) => `./${directory}`);
}

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: toPaths(LAYERS.slice(0, index + 1)),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: toPaths(['app', 'components', 'hooks']),
    from: './database',
    message: 'Reach the database through a service.',
  },
  {
    target: toPaths([...LEAF_DIRECTORIES, 'adapters']),
    from: toPaths(LAYERS),
    message: 'This directory must not depend on a layer.',
  },
  {
    target: toPaths([...LAYERS, ...LEAF_DIRECTORIES]),
    from: './adapters',
    message: 'Only index.tsx imports adapters; use AppDependencies.',
  },
  {
    target: [...toPaths(SHIPPED_DIRECTORIES), './index.tsx'],
    from: toPaths(['dev', 'test', 'benchmarks']),
    message: 'Shipped code must not import development code.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/PushToken/]',
          message: 'Notifications are local; the app must never request a push token.',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // These modules exist to defer evaluation, which an import cannot do.
    files: ['services/*/lazy-parsers.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['services/**', 'database/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo)',
              message: 'Services run without React and Expo; use AppDependencies.',
            },
          ],
        },
      ],
    },
  },
]);
