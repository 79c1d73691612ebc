const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];
const FRAMEWORKS = ['react', 'react-native*', 'expo*', '@react-*/*'];

/** What each folder of src/ may import besides itself. */
const LAYERS = {
  navigation: ['features', 'hooks', 'components', 'theme', 'services', 'i18n', 'platform', 'domain'],
  features: ['hooks', 'components', 'theme', 'services', 'i18n', 'platform', 'domain'],
  hooks: ['components', 'theme', 'services', 'i18n', 'platform', 'domain'],
  components: ['theme', 'i18n', 'platform', 'domain'],
  theme: ['platform', 'domain'],
  services: ['i18n', 'data', 'platform', 'domain'],
  i18n: ['domain'],
  data: ['platform', 'domain'],
  platform: ['domain'],
  domain: [],
};
const WITHOUT_REACT = ['services', 'i18n', 'data', 'domain'];

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const features = readdirSync(`${__dirname}/src/features`);
const featureZones = [...features.map((name) => `features/${name}`), 'navigation'].map((folder) => ({
  target: `./src/${folder}`,
  from: './src/features',
  except: features.map((name) => (folder === `features/${name}` ? `./${name}` : `./${name}/index.ts`)),
  message: 'Use a feature only through its index.',
}));

module.exports = defineConfig([
  { ignores: ['dist*/', 'ios/', 'android/', 'public/', '.expo/', 'test-results/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  {
    files: ['*.js', '**/*.mjs', 'targets/**/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: false } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      // tsc checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: [{ name: 'lucide-react-native', allowTypeImports: true }] }],
    },
  },
  {
    files: ['src/{features,hooks,navigation}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'core', property: 'write', message: 'A service opens the transaction.' },
      ],
    },
  },
  {
    files: WITHOUT_REACT.map((layer) => `src/${layer}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: FRAMEWORKS }] },
  },
]);
