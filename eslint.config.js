const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PHONE_CODE = ['apps/mobile/src/**', 'apps/mobile/App.tsx', 'apps/mobile/index.ts'];
const TESTS = ['**/*.test.{ts,tsx}', 'apps/mobile/{test,e2e}/**'];
const DOMAIN_CODE = [
  'apps/mobile/src/{directory,search,location,sync,personal,phone,settings,storage,async}/**',
];

const TOOLING_IMPORTS = {
  regex: '^[./]+/(dev|test|e2e|bench|scripts)/|^node:|^react-native-web|^react-dom',
  message: 'Phone code must not import the preview, tests, scripts or Node.',
};
const DEVICE_IMPORTS = {
  regex: '^expo-(?!(font|image|linear-gradient|status-bar)$)|^@react-native-async-storage/',
  message: 'Only src/platform may import device modules; use Services.',
};
const INTERFACE_IMPORTS = {
  regex:
    '^react|^@react|^@tanstack|^@?expo|/(screens|components|navigation|context|hooks|platform)/',
  message: 'Domain code must not import React or the layers above it.',
};
const SCREEN_IMPORTS = {
  regex: '/screens/',
  message: 'Only the navigator may import screens.',
};
const ICON_IMPORTS = {
  regex: '^@expo/vector-icons(?!/MaterialCommunityIcons$)',
  message: 'Import MaterialCommunityIcons by its own path, or every icon font is bundled.',
};

const OTHER_NETWORK_GLOBALS = [
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
  'window',
  'global',
  'globalThis',
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ICON_IMPORTS, ...patterns] }],
  };
}

function restrictGlobals(names) {
  const message = 'Only src/sync/datasetClient.ts may reach the network, and only with fetch.';
  return { 'no-restricted-globals': ['error', ...names.map((name) => ({ name, message }))] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/*.generated.*',
    'apps/mobile/{android,ios,dev/public}',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        { groups: [['builtin', 'external']], 'newlines-between': 'ignore' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: {
      ...restrictImports(DEVICE_IMPORTS),
      ...restrictGlobals(['fetch', ...OTHER_NETWORK_GLOBALS]),
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Phone code must not test for the web platform.',
        },
        {
          selector: "ImportDeclaration[source.value='expo/fetch']",
          message: 'Only src/sync/datasetClient.ts may reach the network.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: 'Hand stand-ins in from dev/ instead of adding a web twin.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{components,hooks,context}/**'],
    ignores: TESTS,
    rules: restrictImports(DEVICE_IMPORTS, SCREEN_IMPORTS),
  },
  { files: DOMAIN_CODE, ignores: TESTS, rules: restrictImports(INTERFACE_IMPORTS) },
  { files: ['apps/mobile/src/platform/**'], ignores: TESTS, rules: restrictImports() },
  {
    files: ['apps/mobile/src/sync/datasetClient.ts'],
    rules: restrictGlobals(OTHER_NETWORK_GLOBALS),
  },
]);
