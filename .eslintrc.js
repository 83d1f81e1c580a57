const TOOLING = ['**/dev/**', '**/test/**', '**/e2e/**'];

/** Returns an override that keeps `files` from importing `layers` or any tooling. */
function restrictImports(files, layers) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [...layers, ...TOOLING],
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'Import lucide-react-native/icons/<name>: the package root adds every icon to the bundle.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '*.gen.ts'],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          { assertionStyle: 'never' },
        ],
      },
    },
    { files: ['server/**/*.js'], env: { browser: true } },
    restrictImports(
      ['src/domain/**'],
      [
        '**/data/**',
        '**/infrastructure/**',
        '**/presentation/**',
        'react',
        'react-native',
      ],
    ),
    restrictImports(
      ['src/data/**'],
      ['**/infrastructure/**', '**/presentation/**'],
    ),
    restrictImports(['src/infrastructure/**'], ['**/presentation/**']),
    restrictImports(
      ['App.tsx', 'src/presentation/**'],
      ['**/infrastructure/**'],
    ),
  ],
};
