import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_SOURCE = 'app/mobile-app/src';
const TEST_FILES = ['**/__tests__/**', '**/*.spec.ts', 'app/mobile-app/test/**'];

const DEV_IMPORTS = {
  regex: '^@rambla/(dev|preview)|(^|/)dev/',
  message: 'Only dev/, e2e/, benchmarks/ and tests may import from dev/.',
};

const NATIVE_IMPORTS = {
  regex:
    '^(react-native-maps|react-native-map-clustering|@react-native-community/|@/services/native|' +
    'expo-(sqlite|location|secure-store|haptics|linking|file-system|sharing|clipboard|crypto))',
  message: 'Only services/native may import a native module. Use AppServices.',
};

const NAVIGATION_IMPORTS = {
  regex: '^@react-navigation/',
  message: 'Only screens navigate. Pass a callback to the component.',
};

function createLayerPattern(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Data flows one way: services -> stores -> hooks -> screens -> components.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictAppLayer(layer, ...patterns) {
  return restrictImports([`${APP_SOURCE}/${layer}/**`], DEV_IMPORTS, NATIVE_IMPORTS, ...patterns);
}

export default typescript.config(
  { ignores: ['**/dist', '**/.expo', '**/test-results', 'app/mobile-app/{android,ios}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,portals,dev/preview}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['{app,server,portals,tools,packages}/**'], DEV_IMPORTS),
  restrictImports(['packages/core/**'], DEV_IMPORTS, {
    regex: '^(node:|react|expo|@rambla/)',
    message: '@rambla/core is pure domain logic without I/O.',
  }),
  restrictAppLayer('**'),
  restrictAppLayer('services', createLayerPattern('stores', 'hooks', 'screens', 'components')),
  restrictImports(
    [`${APP_SOURCE}/services/native/**`],
    DEV_IMPORTS,
    createLayerPattern('stores', 'hooks', 'screens'),
  ),
  restrictAppLayer('stores', createLayerPattern('hooks', 'screens', 'components')),
  restrictAppLayer('hooks', createLayerPattern('screens', 'components')),
  restrictAppLayer('{components,forms}', createLayerPattern('screens'), NAVIGATION_IMPORTS),
  {
    files: [`${APP_SOURCE}/**`, 'portals/admin/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from @rambla/tokens.',
        },
        {
          selector:
            ':matches(Property[key.name=fontSize] > Literal[raw=/^\\d/], JSXAttribute[name.name=fontSize] Literal[raw=/^\\d/])',
          message: 'Font sizes come from @rambla/tokens.',
        },
        {
          selector: 'BinaryExpression[left.property.name=OS][right.value=web]',
          message: 'The app has no browser branch. dev/preview passes its services in.',
        },
      ],
    },
  },
);
