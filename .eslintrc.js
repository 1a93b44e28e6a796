const MAY_IMPORT = {
  config: [],
  utils: ['config'],
  services: ['config', 'utils'],
  store: ['config', 'utils'],
  components: ['config', 'utils'],
  hooks: ['config', 'utils', 'store'],
  screens: ['config', 'utils', 'hooks', 'components'],
  navigation: ['config', 'utils', 'hooks', 'components', 'screens'],
};

const SHIPPED = ['./src', './App.jsx', './index.js'];

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map(name => `./${name}`),
  })),
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'] },
];

// Node and Chromium have these, so no test would notice.
const message = 'Hermes does not have this.';
const missingFromHermes = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone'].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...['Object', 'Map'].map(object => ({
      object,
      property: 'groupBy',
      message,
    })),
    ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(
      property => ({ object: 'Intl', property, message }),
    ),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  globals: { performance: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['build/', 'vendor/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
  },
  rules: {
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones }],
    // The resolver cannot read a package's "exports". Knip checks packages.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    {
      files: [
        'src/**',
        'App.jsx',
        'index.js',
        'dev/phone.js',
        'dev/standIns/billing.js',
      ],
      rules: missingFromHermes,
    },
    {
      files: ['src/utils/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*', '@reduxjs/*'] },
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
      rules: { 'no-restricted-imports': ['error', 'react-redux'] },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**', 'scripts/**', '*.config.*'],
      env: { browser: true, node: true },
    },
    { files: ['test/**/*.{js,jsx}'], env: { jest: true } },
  ],
};
