import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const UNSHIPPED = ['dev', 'test', 'bench'];
const OUTSIDE_APP = ['server', 'city', ...UNSHIPPED];

/** The arrows of the architecture: each folder, and the folders that it may not import. */
const FORBIDDEN_IMPORTS = {
  rules: ['src', 'app', ...OUTSIDE_APP],
  server: ['src', 'app', 'city', ...UNSHIPPED],
  city: ['src', 'app', ...UNSHIPPED],
  src: OUTSIDE_APP,
};
const FORBIDDEN_APP_LAYERS = {
  screens: ['device', 'services'],
  forms: ['device', 'services', 'screens'],
  components: ['device', 'services', 'screens', 'forms', 'hooks'],
  hooks: ['device', 'screens', 'forms', 'components'],
  services: ['device', 'screens', 'forms', 'components', 'hooks'],
  utils: ['device', 'screens', 'forms', 'components', 'hooks', 'services'],
};

/** Syntax that works in Chromium and Node, but throws on Hermes or is ignored by React Native. */
const BROWSER_ONLY_SYNTAX = [
  { selector: 'MemberExpression[property.name="toSorted"]', message: 'Hermes has no toSorted. Sort a copy.' },
  {
    selector: 'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'The only Intl classes in Hermes are Collator, DateTimeFormat and NumberFormat.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|ScrollView|Switch)$/] > [name.name="aria-label"]',
    message: 'React Native ignores aria-label on this component. Use accessibilityLabel.',
  },
  {
    selector: 'JSXOpeningElement[name.name="Text"] > [name.name="aria-live"]',
    message: 'React Native ignores aria-live on Text. Use accessibilityLiveRegion.',
  },
  { selector: 'Property[key.name="fontWeight"]', message: 'Each weight is its own font family. Use fonts.bold.' },
];

const workspaceArrows = Object.entries(FORBIDDEN_IMPORTS).map(([folder, others]) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': ['error', { patterns: others.map((other) => `@kinbite/${other}`) }],
  },
}));

const zonesOf = (forbidden, root) =>
  Object.entries(forbidden).map(([folder, others]) => ({
    target: `${root}/${folder}`,
    from: others.map((other) => `${root}/${other}`),
  }));

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'object-shorthand': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...zonesOf(FORBIDDEN_IMPORTS, '.'), ...zonesOf(FORBIDDEN_APP_LAYERS, './src')],
        },
      ],
    },
  },
  ...workspaceArrows,
  {
    files: ['src/**/*.js', 'dev/**/*.js', 'test/phone/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['dev/browser/**', 'dev/index.web.js', 'test/browser/**', 'test/screenshots/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['src/**/*.js', 'rules/**'], rules: { 'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX] } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
];
