import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['packages/core/src', 'backend/src', 'demo', 'cli', 'mobile/src'];
const TESTS = ['**/tests/**', '**/*.test.*'];

/** Imports point one way: cli → demo → backend → core ← mobile. */
const MAY_IMPORT = {
  'packages/core/src': [],
  'backend/src': ['core'],
  'demo/stand-ins': ['core'],
  'demo/town': ['core', 'backend'],
  cli: ['core', 'backend', 'demo'],
  'mobile/src': ['core'],
};

const importRule = ([folder, allowed]) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@home-delivery/(?!(${allowed.join('|')})(/|$))`,
            message: 'Imports point one way: cli → demo → backend → core ← mobile.',
          },
          {
            regex: '^(\\.\\./)+(packages|backend|demo|cli|mobile)/',
            message: 'Import another workspace by its package name.',
          },
        ],
      },
    ],
  },
});

/**
 * Each side's folders, and any loose files, from the top down. Each imports only from those after
 * it, and nothing can import one that is missing here. docs/architecture.md draws the same order.
 */
const LAYERS = {
  'backend/src': [
    'app.ts',
    'routes',
    'jobs',
    'middleware',
    'context.ts',
    'services/operator',
    'services/restores',
    'services/personal-data',
    'services/imports',
    'services/monitoring',
    'services/checkout',
    'services/payments',
    'services/notifications',
    'services/chat',
    'services/reviews',
    'services/search',
    'services/search-index',
    'services/orders',
    'services/pickup',
    'services/prescriptions',
    'services/addresses',
    'services/places',
    'services/catalog',
    'services/accounts',
    'services/vocabulary',
    'services/hours',
    'services/events',
    'services/database',
    'clients',
    'lib',
    'generated',
  ],
  'mobile/src': [
    'app',
    'components/home',
    'components/search',
    'components/checkout',
    'components/cart',
    'components/account',
    'components/notifications',
    'components/orders',
    'components/stores',
    'components/chat',
    'components/reviews',
    'components/products',
    'components/pickup',
    'components/addresses',
    'components/sign-in',
    'components/session',
    'components/shell',
    'components/map',
    'components/ui',
    'hooks',
    'services',
    'stores',
    'lib',
    'theme',
  ],
};

const layerZones = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.map((layer, index) => ({
    target: `${root}/${layer}`,
    from: root,
    except: layers.slice(index),
    message: `${layer} imports only from what follows it in LAYERS, in eslint.config.js.`,
  })),
);

export default defineConfig(
  { ignores: ['**/dist/', '.cache/', 'backend/src/generated/', 'mobile/.expo/', 'test-results/'] },
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    ignores: ['mobile/src/**', 'packages/core/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**'],
    // Expo's TypeScript block loads its own copy of the plugin, and ours is stricter.
    extends: [expo.filter((block) => !block.plugins?.['@typescript-eslint'])],
    // The type checker already does the import plugin's work, far quicker.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['mobile/tests/**', 'mobile/**/*.test.*'], languageOptions: { globals: globals.jest } },
  {
    files: SOURCE.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  Object.entries(MAY_IMPORT).map(importRule),
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'This loads every icon. Import one from lucide-react-native/icons/.',
        },
      ],
    },
  },
  {
    files: Object.keys(LAYERS).map((root) => `${root}/**/*.{ts,tsx}`),
    plugins: importPlugin.flatConfigs.recommended.plugins,
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
    },
  },
);
