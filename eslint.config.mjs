import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

/** The app's layers. Each may import those after it, and only types from those before it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'api'];
const TESTS = ['**/*.test.*', 'test/**'];

const noTooling = { regex: '^(\\.\\.?/)+(dev|test)/', message: 'The product never imports dev/ or test/.' };
const noServer = { regex: '^(\\.\\.?/)+server/', message: 'App and server share only contract/.' };
const noApp = { regex: '^(\\.\\./)+src/', message: 'App and server share only contract/.' };
const noRequests = { regex: '^(\\.\\./)+api/request$', message: 'Screens reach data through hooks.' };

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }] },
});

const layerRules = LAYERS.slice(1).map((layer, index) => {
  const noUpward = {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index + 1).join('|')})/`,
    allowTypeImports: true,
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  };
  const drawsScreens = layer === 'screens' || layer === 'components';
  return forbid([`src/${layer}/**`], noServer, noUpward, ...(drawsScreens ? [noRequests] : []));
});

export default defineConfig(
  globalIgnores(['dist', '.expo', 'test-results', 'ios', 'android']),
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,server/src,contract,dev,scripts}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { project: ['tsconfig.node.json', 'tsconfig.json', 'tsconfig.web.json'] },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  { files: ['src/**', 'App.tsx'], ...reactHooks.configs.flat.recommended },
  {
    files: ['*.config.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['src/**', 'App.tsx', 'index.ts'], noServer),
  forbid(['server/**', 'contract/**'], noApp),
  layerRules,
);
