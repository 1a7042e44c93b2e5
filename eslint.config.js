const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Directories of src/, highest layer first. A layer imports only itself and those below it. */
const LAYERS = [['screens'], ['components'], ['hooks'], ['lib', 'auth', 'store'], ['models']];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((higherDirectory) => ({
      target: layer.map(toSourcePath),
      from: toSourcePath(higherDirectory),
      // The generated API types describe the records, which every layer handles.
      except: higherDirectory === 'lib' ? ['./api/generated'] : [],
      message: 'Imports run one way: screens, components, hooks, lib/auth/store, models.',
    })),
);

const boundaryZones = [
  {
    target: ['ui', 'theme'].map(toSourcePath),
    from: [...LAYERS.flat(), 'navigation'].map(toSourcePath),
    message: 'The design system imports no feature code.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test'],
    message: 'Production code imports nothing from dev/ or test/.',
  },
  {
    target: ['./src', './index.ts'],
    from: './backend',
    except: ['./src/domain'],
    message: 'The app shares only backend/src/domain with the server.',
  },
];

const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\b(rgb|hsl)a?\(|\[#[0-9a-f]{3}/i`;

const colorLiteralRestriction = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Color literals belong in src/theme.',
};

const environmentBranchRestriction = {
  selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
  message: 'src/ has no web or development branch. Pass an adapter from dev/ instead.',
};

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    'ios/',
    'android/',
    '**/dist/',
    '**/public/ocr/',
    '**/.expo/',
    'src/lib/api/generated/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // TypeScript checks these, and each would parse every imported package.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
      ],
      'no-restricted-syntax': ['error', environmentBranchRestriction, colorLiteralRestriction],
    },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', environmentBranchRestriction] },
  },
]);
