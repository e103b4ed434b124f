const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');
const globals = require('globals');

const SHIPPED_FILES = ['index.js', 'App.jsx', '{src,assets}/**/*.{js,jsx}'];

/** A directory of src/ may import its own layer and the layers after it. */
const LAYERS = [
  ['routes'],
  ['screens'],
  ['forms', 'modals', 'components'],
  ['hooks', 'context'],
  ['account', 'live', 'messages', 'profiles', 'sessions', 'settings', 'streaming'],
  ['api', 'utils'],
];

const DEVICE_LIBRARIES = [
  '@cueline/srt-engine',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-nitro-modules',
  'react-native-permissions',
  'react-native-vision-camera',
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

const toSourcePaths = directories => directories.map(directory => `src/${directory}`);
const banNames = (names, message) => names.map(name => ({name, message}));

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = [
  {ignores: ['server/', '**/build/', '**/.build/', '**/nitrogen/', 'src/api/schema.d.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({extensions: ['.js', '.jsx', '.json']})],
    },
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'prefer-const': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    languageOptions: {globals: {TextEncoder: 'readonly'}},
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...banNames(
          ['Buffer', 'crypto', 'Iterator', 'structuredClone', 'TextDecoder'],
          HERMES_MESSAGE,
        ),
        ...banNames(['URL', 'URLSearchParams'], "React Native's version misparses SRT links."),
        ...banNames(['document', 'localStorage', 'navigator', 'window'], 'A phone has no DOM.'),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0]' +
            '[callee.property.name=/^(entries|keys|values)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
        {
          selector: 'CallExpression[callee.property.name=/^(min|max)$/][arguments.1.value="utf8"]',
          message: "joi's encoding argument needs Buffer. Count bytes with TextEncoder.",
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {target: ['App.jsx', ...toSourcePaths(LAYERS.flat())], from: 'src/services'},
            {target: '.', from: ['bench', 'dev', 'test']},
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...banNames(DEVICE_LIBRARIES, 'Only src/services imports device libraries.'),
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**/*.{js,jsx}'],
    languageOptions: {globals: globals.node},
    rules: {'no-bitwise': 'off'},
  },
  {
    files: ['{dev/preview,dev/screenshots,test/e2e}/**/*.{js,jsx}'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['test/**/*.{js,jsx}'],
    languageOptions: {globals: globals.jest},
  },
];
