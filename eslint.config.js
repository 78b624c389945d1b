import js from '@eslint/js';
import query from '@tanstack/eslint-plugin-query';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**'];
const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/** Forbids the given import patterns in the given files. A later entry replaces an earlier one. */
const forbid = (files, group, message, ...more) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }, ...more] }] },
});

/** A server feature imports only those before it. `features/index.ts` hands it what it needs of the rest. */
const FEATURES = [
  'admin',
  'accounts',
  'media',
  'notifications',
  'garments',
  'catalog',
  'listing',
  'tryon',
  'cart',
  'orders',
  'deliveries',
  'dashboard',
  'live',
  'status',
];
const featureLayer = (folder, later) =>
  forbid(
    [`${SERVER}/features/${folder}/**/*`],
    ['**/sandbox/**'],
    'Only start-up code imports the sandbox.',
    {
      regex: String.raw`^(\.\./)+(features/)?(${[...later.map((name) => `${name}/`), 'index.ts'].join('|')})`,
      message: 'Features import one way, in the order of FEATURES in eslint.config.js.',
    },
  );

const BACKEND = ['@ar-clothing/server', '@ar-clothing/tryon', '@ar-clothing/tryon/*'];
const layers = (...names) => names.flatMap((name) => [`@/${name}/**`, `../**/${name}/**`]);
const appLayer = (name, above, packages = [], ...more) =>
  forbid(
    [`${APP}/${name}/**`],
    [...BACKEND, ...layers(...above), ...packages],
    'App imports run one way: navigation, screen, hook, service, client.',
    ...more,
  );

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'apps/mobile/android',
    'apps/mobile/ios',
  ]),
  {
    ignores: ['apps/mobile/**'],
    extends: [js.configs.recommended, tseslint.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['apps/mobile/**'],
    extends: [expo, query.configs['flat/recommended']],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    // tsc resolves every import; these rules would parse each package again.
    rules: Object.fromEntries(
      ['no-unresolved', 'named', 'namespace', 'default', 'export']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      eqeqeq: 'error',
    },
  },

  forbid(['packages/contract/**'], ['@ar-clothing/*', 'node:*'], 'The contract stands alone.'),
  forbid(
    ['packages/tryon/**'],
    ['@ar-clothing/server', '@ar-clothing/mobile', 'fastify', 'drizzle-orm', 'pg'],
    'The engine knows nothing of HTTP, the database or users.',
  ),
  forbid(
    [`${SERVER}/platform/**`],
    ['**/features/**', '**/sandbox/**'],
    'The platform knows no feature.',
  ),
  forbid([`${SERVER}/features/**`], ['**/sandbox/**'], 'Only start-up code imports the sandbox.'),
  featureLayer('*', FEATURES),
  FEATURES.map((name, place) => featureLayer(name, FEATURES.slice(place + 1))),

  forbid([`${APP}/**`], BACKEND, 'The app reaches the server over HTTP alone.'),
  appLayer('screens', ['services'], ['axios']),
  appLayer('components', ['screens', 'navigation', 'services', 'stores'], ['axios'], {
    regex: '^@tanstack/|/hooks/(?!ui/(?!use-paged-query)|device/|live/use-live-fit)',
    allowTypeImports: true,
    message: 'Components take props and never fetch. Hoist the fetch, or move this to screens/.',
  }),
  appLayer('hooks', ['screens', 'components'], ['axios']),
  appLayer('services', ['screens', 'navigation', 'components', 'hooks', 'providers']),
  appLayer('stores', ['screens', 'navigation', 'components', 'hooks', 'providers']),
  appLayer('utils', ['screens', 'navigation', 'components', 'hooks', 'services', 'stores']),
);
