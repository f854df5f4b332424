import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import typescriptEslint from 'typescript-eslint'

const TEST_FILES = [
  '__tests__/**',
  'e2e/**',
  'server/test/**',
  'playwright.config.ts',
]

const ICON_BARREL = {
  name: '@expo/vector-icons',
  message: 'The barrel bundles every icon font. Use Icon from components/ui.',
}
const RAW_PRIMITIVES = [
  {
    name: 'react-native',
    importNames: [
      'Text',
      'Image',
      'Pressable',
      'TouchableOpacity',
      'TouchableHighlight',
    ],
    message: 'Use the primitive from components/ui.',
  },
  {
    name: 'expo-image',
    importNames: ['Image'],
    message: 'Use Image from components/ui.',
  },
]

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'api/generated/',
    'server/data/',
    'test-results/',
  ]),
  {
    ignores: ['server/**'],
    extends: [expoConfig],
    rules: {
      // The compiler and dependency-cruiser check imports; these rules reparse every module.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL, ...RAW_PRIMITIVES] },
      ],
      'no-restricted-properties': [
        'error',
        {
          property: 'setFocus',
          message: 'It is deferred. Use focusField from components/form.',
        },
      ],
    },
  },
  {
    files: ['components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL] }] },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['server/src/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['server/**/*.js'],
    rules: { 'no-unused-vars': 'error' },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
)
