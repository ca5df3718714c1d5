import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const ban = (message, ...group) => ({ group, message });
const standIns = ban(
  'Stand-ins are handed in by an entry point.',
  '**/dev/**',
  '**/test/**',
  '**/bench/**',
);
const server = ban('The app reaches the server through the contract.', '@hanekumi/server/**');
const mobile = ban('The server does not depend on the app.', '@hanekumi/mobile/**');
const routes = ban('Nothing imports a route.', '../**/app/**');
const rawPrimitives = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Modal', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use components/ui.',
};

/** Later entries replace earlier ones for the same file, so each lists all of its bans. */
const restrictImports = (files, patterns, paths = []) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns], paths }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'test-results',
    '{dev,packages/mobile}/{android,ios}',
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  restrictImports(
    ['packages/shared/**'],
    [ban('Shared code is pure.', 'node:*', 'react', 'react-*', 'expo*', '@hanekumi/*')],
  ),
  restrictImports(['packages/server/**'], [mobile]),
  restrictImports(
    ['packages/server/**/*.router.ts', 'packages/server/src/admin/**'],
    [mobile, ban('Routes reach tables through a service.', '**/*.tables', 'drizzle-orm')],
  ),
  restrictImports(['packages/mobile/**'], [server, routes], [rawPrimitives]),
  restrictImports(['packages/mobile/components/ui/**'], [server, routes]),
  restrictImports(
    ['packages/mobile/hooks/**'],
    [server, routes, ban('Components use hooks, not the reverse.', '**/components/**')],
  ),
  restrictImports(
    ['packages/mobile/{services,store}/**'],
    [server, routes, ban('Services know no screens.', '**/components/**', '**/hooks/**')],
  ),

  {
    files: ['packages/mobile/**', 'dev/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['packages/mobile/{app,components}/**'],
    ignores: ['packages/mobile/components/ui/**', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme colour.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|borderRadius)$/] > Literal',
          message: 'Use a primitive or a theme token.',
        },
      ],
    },
  },

  // Code that runs on Hermes. The ES2022 `lib` in tsconfig excludes the built-ins that it lacks.
  {
    files: ['packages/{mobile,shared}/**'],
    ignores: ['**/*.web.{ts,tsx}', '**/Leaflet*', 'packages/mobile/public/**', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'].map(
          (name) => ({ name, message: 'Use browser APIs only in a .web file.' }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes does not implement it.',
        },
      ],
    },
  },

  {
    files: [...tests, '**/*.{js,mjs}', '*.config.ts', 'dev/app.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
