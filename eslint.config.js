const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const STAND_IN = {
  regex: '/(standIn|testkit)/',
  message: 'Test support belongs in no release bundle.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react|zustand)|/(store|components|hooks|files)/|/serial/',
  allowTypeImports: true,
  message:
    'The analyzer, spectrum and scan folders are plain TypeScript, given their clock and port.',
};
const SERVICES = {
  regex:
    '/services/(serial/|scan/liveScan|analyzer/(link/(link|session)$|conversation/)|files/(folder|share|keyValue))',
  allowTypeImports: true,
  message: 'Views know only the store and pure helpers.',
};

/** Each imports only those before it. */
const ANALYZER_LAYERS = ['wire', 'conversation', 'plan', 'link'];
const folders = (...names) => ({
  regex: `/(${names.join('|')})/`,
  message: 'No two folders import each other.',
});

const border = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const NOT_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'];

module.exports = defineConfig([
  { ignores: ['android/', 'dist/', '.expo/', 'test-results/'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES.map((property) => ({ property }))],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'TextDecoder'],
    },
  },
  border(['src/**/*.{ts,tsx}'], [STAND_IN], ['src/__tests__/**', '**/*.demo.ts']),
  border(['src/services/{analyzer,spectrum,scan}/**'], [FRAMEWORKS]),
  ...ANALYZER_LAYERS.map((layer, index) =>
    border(
      [`src/services/analyzer/${layer}/**`],
      [FRAMEWORKS, STAND_IN, folders(...ANALYZER_LAYERS.slice(index + 1), 'serial')],
    ),
  ),
  border(['src/services/standIn/**'], [folders('serial')]),
  border(['App.tsx', 'src/{components,screens,navigation,hooks,constants}/**'], [SERVICES]),
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
