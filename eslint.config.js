const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Metro does not tree-shake, so each of these adds its whole package to the bundle. */
const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'zod/v4', message: 'Import zod/v3.' },
].map((barrel) => ({ ...barrel, allowTypeImports: true }));

const DEV_IMPORTS = { regex: '(^|/)dev(/|$)', message: 'Product code does not import from dev/.' };

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const APIS_MISSING_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...['toSorted', 'formatToParts', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf'].map(
    (property) => ({ property }),
  ),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const SYNTAX_MISSING_IN_HERMES = [
  // Set operations. Zod's functions of the same names are allowed.
  'CallExpression[callee.property.name=/^(union|intersection|difference|isDisjointFrom)$/][callee.object.name!="z"]',
  // Iterator helpers, such as map.values().filter(…).
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
  'Property[key.name=/^(signDisplay|notation)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

/** Imports point one way: app → features → db, services, design, i18n → core. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['db', 'services', 'design', 'i18n', 'core'],
  db: ['core'],
  services: ['core'],
  design: ['core'],
  i18n: ['core'],
  core: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./mobile/src/${layer}`,
  from: './mobile/src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `${layer} may import from: ${allowedLayers.join(', ') || 'itself only'}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'dev/output/',
    'mobile/{ios,android}/',
    'mobile/src/db/migrations/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'no-empty': 'error', eqeqeq: 'error' },
  },
  {
    files: ['mobile/src/features/**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@cadra/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['server/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Hand development behavior in from dev/.' },
      ],
    },
  },
  {
    files: ['mobile/src/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            DEV_IMPORTS,
            { regex: '^(react|expo|drizzle)', message: 'core holds pure functions only.' },
          ],
        },
      ],
    },
  },
]);
