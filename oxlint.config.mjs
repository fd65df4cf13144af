import { defineConfig } from 'oxlint';

const LAYERS = 'navigation|screens|components|hooks|contexts|features|domain|db|services';

const STAND_INS = {
  regex: '(^|/)(dev|test|scripts|e2e)/',
  message: 'The app never imports its stand-ins or tooling.',
};
const LAYER_BY_RELATIVE_PATH = {
  regex: `^(\\.\\./)+(${LAYERS})/`,
  message: "Import another layer as '@/layer/file'.",
};
const INSIDE_A_FEATURE = {
  regex: '^@/features/[^/]+/',
  message: 'Import a feature through its index.',
};
const FRAMEWORKS = {
  regex: '^(@?react|@?expo|i18next)',
  message: 'This layer is plain TypeScript.',
};
const UNRECORDED_READS = {
  regex: '^(node:)?fs(/|$)',
  message: 'Read through inputs.ts, or a change to the file will not rebuild the database.',
};

/** The rest of what Hermes lacks is kept out by `lib` in tsconfig.json. */
const TO_SORTED = { property: 'toSorted', message: 'Hermes lacks it. Sort a copy instead.' };

/** @param {...string} names */
function layers(...names) {
  return {
    regex: `^@/(${names.join('|')})(/|$)`,
    message: 'This crosses a layer boundary: see docs/architecture.md.',
  };
}

/**
 * An override replaces a rule's options, so each one repeats the app's first two patterns.
 * @param {string} files
 * @param {...{ regex: string, message: string }} patterns
 */
function mayNotImport(files, ...patterns) {
  const options = { patterns: [STAND_INS, LAYER_BY_RELATIVE_PATH, ...patterns] };
  return { files: [files], rules: { 'no-restricted-imports': ['error', options] } };
}

const SCREENS = layers('navigation', 'screens');
const REACT_LAYERS = layers('navigation', 'screens', 'components', 'hooks', 'contexts');
const ADAPTERS = layers('db', 'services');

export default defineConfig({
  plugins: ['typescript', 'react', 'import', 'jest', 'oxc', 'unicorn'],
  categories: { correctness: 'error' },
  rules: {
    eqeqeq: 'error',
    'max-lines': ['error', { max: 300 }],
    'no-nested-ternary': 'error',
    'import/no-cycle': 'error',
    'react/rules-of-hooks': 'error',
    'typescript/no-explicit-any': 'error',
    'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
    'unicorn/filename-case': [
      'error',
      { case: 'kebabCase', ignore: ['^fake(Analytics|Purchases|Recognizer)'] },
    ],
  },
  overrides: [
    {
      files: ['index.ts', 'src/**'],
      rules: { 'no-console': 'error', 'no-restricted-properties': ['error', TO_SORTED] },
    },
    mayNotImport('{index.ts,src/**}'),
    mayNotImport('src/{navigation,screens}/**', INSIDE_A_FEATURE, ADAPTERS),
    mayNotImport('src/components/**', INSIDE_A_FEATURE, ADAPTERS, SCREENS),
    mayNotImport(
      'src/{hooks,contexts}/**',
      INSIDE_A_FEATURE,
      ADAPTERS,
      SCREENS,
      layers('components'),
    ),
    mayNotImport('src/features/**', INSIDE_A_FEATURE, FRAMEWORKS, REACT_LAYERS, layers('services')),
    mayNotImport('src/domain/**', FRAMEWORKS, REACT_LAYERS, layers('features'), ADAPTERS),
    mayNotImport('src/{db,services}/**', REACT_LAYERS, layers('features', 'domain')),
    mayNotImport('src/{constants,locales,types}/**', layers(LAYERS)),
    {
      files: ['scripts/content/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [UNRECORDED_READS] }] },
    },
    {
      files: ['scripts/content/{inputs,write-database}.ts'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['**/__tests__/**', 'test/**', 'e2e/**'],
      rules: {
        'no-restricted-imports': 'off',
        'no-restricted-properties': 'off',
        'typescript/explicit-function-return-type': 'off',
      },
    },
  ],
});
