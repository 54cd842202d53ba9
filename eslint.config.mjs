import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (target, from, message) => ({ target, from, message });

/** Each layer may import only the layers after it. */
const oneWay = (root, layers) => {
  const paths = layers.map(layer => [layer].flat().map(name => `${root}/${name}`));
  const message = `Imports run one way: ${layers.join(' → ')}.`;
  return paths.slice(1).map((layer, i) => forbid(layer, paths.slice(0, i + 1).flat(), message));
};

const APP_LAYERS = [
  'navigation',
  'pages',
  'hooks',
  'actions',
  'sync',
  ['reducers', 'selectors'],
  'api',
];
const SERVER_LAYERS = [
  ['routes', 'jobs', 'admin'],
  ['http', 'calls'],
  'operations',
  'queries',
  'database',
];
const flows = readdirSync(new URL('src/pages', import.meta.url));

const zones = [
  ...oneWay('src', APP_LAYERS),
  ...oneWay('server', SERVER_LAYERS),
  ...flows.map(flow => ({
    ...forbid(`src/pages/${flow}`, 'src/pages', 'Flows share through widgets/ and hooks/.'),
    except: [flow],
  })),
  forbid(
    ['src/widgets', 'src/globalStyles', 'src/localization', 'src/utilities'],
    [...APP_LAYERS.flat(), 'services', 'screenNames.js'].map(name => `src/${name}`),
    'Props in, events out.'
  ),
  forbid('rules', ['src', 'server'], 'Rules stand alone.'),
  forbid('src', 'server', 'The app and the server share only rules/.'),
  forbid('server', 'src', 'The app and the server share only rules/.'),
  forbid(
    ['index.js', 'rules', 'src', 'server'],
    ['dev', 'test', 'bench'],
    'Stand-ins are handed in.'
  ),
  forbid(
    ['src/*.js', 'src/!(native)/**', 'dev/!(phone)/**'],
    'src/native',
    'Only a phone entry imports adapters.'
  ),
];

const APP_FILES = ['index.js', 'src/**', 'dev/web/**', 'test/app/**'];

export default [
  { ignores: ['out', 'android', 'ios', 'vendor'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ mainFields: ['module', 'main', 'react-native'] }),
      ],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-unresolved': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { ignores: [...APP_FILES, 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: APP_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Only what Hermes and React Native provide, so a browser-only API fails the lint.
    files: ['index.js', 'src/**'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'AbortController',
          'FormData',
          'WebSocket',
          'clearInterval',
          'clearTimeout',
          'require',
          'setInterval',
          'setTimeout',
        ].map(name => [name, 'readonly'])
      ),
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Strings live in src/localization.' },
        {
          selector:
            'JSXAttribute[name.name=/^(title|label|text|placeholder|aria-label)$/] > Literal',
          message: 'Strings live in src/localization.',
        },
      ],
    },
  },
  {
    files: ['src/widgets/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react-redux', '@reduxjs/*', '@react-navigation/*'] },
      ],
    },
  },
  {
    files: ['dev/web/**', 'test/{journeys,screens,services}/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/app/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
];
