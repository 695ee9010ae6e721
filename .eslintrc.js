/** Imports run down this list and never up. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['miniApps'],
  ['components'],
  ['hooks'],
  ['redux'],
  ['services'],
  ['db'],
  ['rules'],
  ['constants', 'types', 'utils'],
];

const NOT_SHIPPED = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The release holds nothing from dev/ or test/.',
};

const PHONE_ONLY = {
  group: [
    '**/services/native/**',
    '@sayem314/react-native-keep-awake',
    'react-native-create-thumbnail',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-sound',
    'react-native-video',
    'react-native-vision-camera',
  ],
  message: 'Phone-only parts are handed in through `services`.',
};

const ALL_ICONS = {
  name: 'lucide-react-native',
  message: 'Import icons one by one: the root import adds 2 MB of bytecode.',
  allowTypeImports: true,
};

const forbid = (files, ...patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ALL_ICONS], patterns: [NOT_SHIPPED, ...patterns] },
    ],
  },
});

const above = folder => ({
  group: [
    '**/App',
    ...LAYERS.slice(
      0,
      LAYERS.findIndex(layer => layer.includes(folder)),
    )
      .flat()
      .map(name => `../**/${name}/**`),
  ],
  message: `${folder}/ may import only the layers below it.`,
});

const SIBLING_MINI_APP = {
  group: ['../[A-Z]*/**', '../catalog'],
  caseSensitive: true,
  message: 'A mini-app knows no sibling.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/', 'android/', 'ios/', 'vendor/'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['test/**'], env: { node: true, jest: true } },
    forbid(['App.tsx'], PHONE_ONLY),
    ...LAYERS.flat().map(folder =>
      forbid([`src/${folder}/**`], PHONE_ONLY, above(folder)),
    ),
    forbid(
      ['src/miniApps/*/*'],
      PHONE_ONLY,
      above('miniApps'),
      SIBLING_MINI_APP,
    ),
    forbid(['src/services/native/**'], above('services')),
  ],
};
