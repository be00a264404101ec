const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sentry/*',
  'expo-file-system',
  'expo-gl',
  'firebase/*',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
];
const toLayerPatterns = layers => layers.map(layer => `**/${layer}/**`);
const UI_LAYERS = toLayerPatterns(['screens', 'components', 'navigation']);
const NON_UI_FORBIDDEN = [
  ...DEVICE_LIBRARIES,
  ...UI_LAYERS,
  ...toLayerPatterns(['services', 'hooks']),
  'react',
  'react-native',
];

/** Returns an override that forbids dev imports and `patterns` in `files`. */
const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message: 'Import each icon from lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [...toLayerPatterns(['dev', 'test']), ...patterns],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['/.cache', '/android', '/build', '/coverage', '/ios'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'no-bitwise': 'off',
  },
  overrides: [
    restrictImports(['index.js', 'functions/**', 'src/services/**'], []),
    restrictImports(
      ['src/App.js', 'src/screens/**', 'src/navigation/**'],
      [...DEVICE_LIBRARIES, ...toLayerPatterns(['services', 'storage'])],
    ),
    restrictImports(
      ['src/components/**', 'src/hooks/**', 'src/tools/**'],
      [
        ...DEVICE_LIBRARIES,
        ...toLayerPatterns(['services', 'screens', 'navigation']),
      ],
    ),
    restrictImports(['src/stores/**'], NON_UI_FORBIDDEN),
    restrictImports(
      ['src/storage/**'],
      [...NON_UI_FORBIDDEN, ...toLayerPatterns(['stores'])],
    ),
    restrictImports(
      ['src/domain/**', 'src/constants/**', 'src/utils/**'],
      [...NON_UI_FORBIDDEN, ...toLayerPatterns(['stores', 'storage'])],
    ),
    {
      files: ['src/screens/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            // Matches "../Name/…": only screen directories are capitalized.
            selector: String.raw`ImportDeclaration[source.value=/^(\.\.\x2F)+[A-Z]\w*\x2F/]`,
            message: 'Move what two screens share out of src/screens.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['bench/**', 'dev/**', 'e2e/**', 'scripts/**', 'test/**'],
      env: { browser: true, node: true },
    },
    { files: ['functions/**', '**/*.test.js'], env: { node: true } },
    { files: ['test/**', 'e2e/**'], env: { jest: true } },
  ],
};
