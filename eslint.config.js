import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/__integration__/**', 'apps/*/test/**', '**/*.test.ts'];
const REACT_FILES = ['{apps/mobile,apps/entrance-editor,dev/preview}/**/*.{js,ts,tsx}'];

const PRODUCT_IMPORT_PATTERNS = [
  { regex: '^\\..*/(dev|e2e|bench|test)/', message: 'Product code imports no development code.' },
  {
    regex: '^@virage/(mobile|server|entrance-editor|preview)|^\\..*/apps/',
    message: 'Nothing in the product imports an app.',
  },
];

/** Forbids `files` to import from any of `directories`, which are layers above theirs. */
function restrictImports(files, directories = []) {
  const layerPatterns = directories.map((directory) => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: `This layer must not depend on ${directory}/. See docs/architecture.md.`,
  }));
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PRODUCT_IMPORT_PATTERNS, ...layerPatterns] },
      ],
    },
  };
}

// The type check rejects APIs that are newer than ES2023.
const APIS_MISSING_IN_HERMES = [
  ...['toSorted', 'groupBy', 'throwIfAborted'].map((property) => ({ property })),
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const GLOBALS_MISSING_ON_PHONE = [
  'FinalizationRegistry',
  'Buffer',
  'crypto',
  'document',
  'localStorage',
];
const SYNTAX_INVALID_ON_PHONE = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector:
      'JSXElement:not([openingElement.name.name=/^(Text|Typography)$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.value=type(string)], JSXExpressionContainer[expression.type="TemplateLiteral"])',
    message: 'React Native renders a string only inside Text.',
  },
];

// `app/use…` is a hook in hooks/app, not a file in src/app.
const MOBILE_UI = ['adapters', 'app(?!/use)', 'navigation', 'screens', 'features', 'components'];
const SERVER_DOMAINS = [
  'routing',
  'incidents',
  'traffic',
  'auth',
  'account',
  'sync',
  'danger-zones',
  'places',
  'parking',
  'entrances',
  'chat',
  'moderation',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'dev/preview/public/',
    'apps/mobile/{android,ios}/',
  ]),
  javascript.configs.recommended,
  {
    files: REACT_FILES,
    extends: [expo],
    // tsc checks what these rules check, and much faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['{dev,e2e,bench}/**/*.ts', 'vitest.config.ts'],
    ignores: [...TEST_FILES, 'dev/preview/**'],
    languageOptions: { parserOptions: { projectService: false, project: 'tsconfig.tools.json' } },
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
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/{contracts,geo,guidance,i18n,theme}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_ON_PHONE.map((name) => ({ name, message: 'React Native lacks it.' })),
      ],
      'no-restricted-syntax': ['error', ...SYNTAX_INVALID_ON_PHONE],
    },
  },

  restrictImports('{apps,packages}/**'),
  restrictImports('apps/mobile/src/**', ['adapters']),
  restrictImports('apps/mobile/src/{screens,features,navigation}/**', [
    'adapters',
    'services',
    'store',
  ]),
  restrictImports('apps/mobile/src/components/**', [
    'adapters',
    'services',
    'store',
    'screens',
    'features',
  ]),
  restrictImports('apps/mobile/src/hooks/**', MOBILE_UI),
  restrictImports('apps/mobile/src/services/**', [...MOBILE_UI, 'hooks']),
  restrictImports('apps/mobile/src/store/**', [...MOBILE_UI, 'hooks', 'services']),
  restrictImports('apps/mobile/src/{ports,lib}/**', [...MOBILE_UI, 'hooks', 'services', 'store']),
  restrictImports('apps/server/src/incidents/**', ['routing']),
  restrictImports('apps/server/src/traffic/**', ['routing', 'incidents']),
  restrictImports('apps/server/src/{road-graph,realtime}/**', SERVER_DOMAINS),
  prettier,
);
