const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const APP_LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'context',
  'components',
  'services',
  'i18n',
  'constants',
  'domain',
];

/** The layers whose values each layer may import. Types may be imported from any layer. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'context', 'components', 'constants'],
  screens: ['hooks', 'context', 'components', 'i18n', 'constants', 'domain'],
  hooks: ['context', 'services', 'i18n', 'constants', 'domain'],
  context: ['constants', 'domain'],
  components: ['hooks', 'context', 'i18n', 'constants', 'domain'],
  services: ['domain'],
  i18n: [],
  constants: [],
  domain: [],
};

const TOOLING_IMPORTS = {
  regex: '^\\.+/(.*/)?(dev|test|scripts)/',
  message: 'Production code imports no tooling.',
};
const PLATFORM_IMPORTS = { regex: '/platform/', message: 'Only entry points import services/platform/.' };
const SQL_IMPORTS = { regex: '^drizzle-orm', message: 'All SQL is in services/database/.' };
const PACKAGE_IMPORTS = { regex: '^[^.]', message: 'domain/ imports no package.' };

function restrictImports(files, layer, extraPatterns) {
  const forbiddenLayers = APP_LAYERS.filter(
    (name) => name !== layer && !ALLOWED_IMPORTS[layer].includes(name),
  );
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    allowTypeImports: layer !== 'domain',
    message: `${layer}/ may import: ${ALLOWED_IMPORTS[layer].join(', ') || 'no other layer'}.`,
  };
  const patterns = [layerPattern, TOOLING_IMPORTS, PLATFORM_IMPORTS, ...extraPatterns];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TEXT_PROP_NAMES =
  '/^(label|title|subtitle|message|text|hint|placeholder|aria-label|accessibilityHint)$/';
const LITERAL_TEXT_MESSAGE = 'Interface text belongs in i18n/it.ts.';

module.exports = defineConfig([
  globalIgnores([
    '**/generated/',
    '**/generated.partial/',
    '**/.expo/',
    '.cache/',
    'dist/',
    '**/output/',
    'android/',
    'ios/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, and needs no generated content to do so.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  ...APP_LAYERS.map((layer) =>
    restrictImports(`${layer}/**`, layer, [layer === 'domain' ? PACKAGE_IMPORTS : SQL_IMPORTS]),
  ),
  restrictImports('services/database/**', 'services', []),
  {
    files: ['App.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, PLATFORM_IMPORTS] }] },
  },
  { files: ['index.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] } },
  {
    files: ['App.tsx', '{navigation,screens,context,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/\\S/]', message: LITERAL_TEXT_MESSAGE },
        { selector: 'JSXElement > JSXExpressionContainer > Literal', message: LITERAL_TEXT_MESSAGE },
        { selector: `JSXAttribute[name.name=${TEXT_PROP_NAMES}] > Literal`, message: LITERAL_TEXT_MESSAGE },
        { selector: 'Property[key.name=/^(label|title|message)$/] > Literal', message: LITERAL_TEXT_MESSAGE },
      ],
    },
  },
  { files: ['**/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
