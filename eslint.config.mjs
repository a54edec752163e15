// Lint rules, including the import directions described in docs/architecture.md.
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = {
  regex: '(^|/)(dev|test|scripts)/',
  message: 'src/ must build with dev/, test/ and scripts/ deleted.',
};
const DEVICE = {
  regex:
    '^(@notifee/|@react-native-(community|async-storage)/|react-native-(maps|device-info|haptic-feedback))|^\\..*/(native|specs)/',
  message: 'Only platform/native/ may import device libraries and specs.',
};
const REACT = {
  regex: '^(react|react-native|zustand)$|^@(react-navigation|gorhom)/',
  message: 'This layer must run in plain Node.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the index adds 1.9 MB.',
};
const UI_LAYERS = ['components', 'context', 'hooks', 'navigation', 'screens'];

function forbidLayers(...layers) {
  return {
    regex: `^\\..*/(${layers.join('|')})/`,
    message: 'Imports point one way: screens, hooks, services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING, ICON_INDEX, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'vendor', 'coverage']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-restricted-globals': ['error', 'window', 'document', '__DEV__'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in theme/.',
        },
      ],
    },
  },
  restrictImports('src/**', DEVICE),
  restrictImports(
    'src/domain/**',
    DEVICE,
    REACT,
    forbidLayers('platform', 'services', 'theme', ...UI_LAYERS)
  ),
  restrictImports(
    'src/platform/*.ts',
    DEVICE,
    forbidLayers('services', ...UI_LAYERS)
  ),
  restrictImports(
    'src/platform/{native,specs}/**',
    forbidLayers('services', 'navigation', 'screens')
  ),
  restrictImports(
    'src/services/**',
    DEVICE,
    REACT,
    forbidLayers('theme', ...UI_LAYERS)
  ),
  restrictImports(
    'src/{context,hooks}/**',
    DEVICE,
    forbidLayers('components', 'navigation', 'screens')
  ),
  restrictImports(
    'src/components/**',
    DEVICE,
    forbidLayers('services', 'navigation', 'screens')
  ),
  restrictImports(
    'src/{navigation,screens}/**',
    DEVICE,
    forbidLayers('services')
  )
);
