const restrictImports = (files, directories, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: ['dev', '__tests__', ...directories].map(
          directory => `**/${directory}/**`,
        ),
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'vendor/', '!.*.js'],
  overrides: [
    {
      files: ['*.mjs', 'server/**', 'dev/**', '__tests__/**', 'benchmarks/**'],
      env: {node: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/**', '__tests__/browser/**'], env: {browser: true}},

    // Each layer is barred from the layers above it: see docs/architecture.md.
    restrictImports(['index.js', 'App.js', 'src/**'], ['server']),
    restrictImports(['server/**', 'records/**'], ['src'], ['react-native']),
    restrictImports(['src/screens/**'], ['server', 'services']),
    restrictImports(
      ['src/components/**', 'src/hooks/**', 'src/contexts/**'],
      ['server', 'services', 'screens'],
    ),
    restrictImports(
      ['src/store/**'],
      ['server', 'services', 'screens', 'components', 'hooks', 'contexts'],
      ['react', 'react-native'],
    ),
    restrictImports(
      ['src/utils/**'],
      [
        'server',
        'services',
        'screens',
        'components',
        'hooks',
        'contexts',
        'store',
      ],
      ['react', 'react-native', 'react-redux', '@reduxjs/toolkit'],
    ),
  ],
};
