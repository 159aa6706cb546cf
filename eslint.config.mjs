import {readdirSync} from 'node:fs';
import path from 'node:path';

import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {configs as typescriptConfigs} from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

function restrictWorkspaceImports(workspace, forbiddenWorkspaces) {
  const names = forbiddenWorkspaces.join('|');
  const pattern = {
    regex: `^(@plumtill/(${names})($|/)|(\\.\\./)+(${names})/)`,
    message: `${workspace} must not import ${forbiddenWorkspaces.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**`],
    rules: {'no-restricted-imports': ['error', {patterns: [pattern]}]},
  };
}

function restrictFeatureImports() {
  const basePath = path.join(import.meta.dirname, 'app/src');
  const message = 'Move code that is needed outside its feature to a shared directory.';
  const featureZones = readdirSync(path.join(basePath, 'features')).map(feature => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature],
    message,
  }));
  const sharedZone = {
    target: ['components', 'hooks', 'services', 'store', 'utils'],
    from: 'features',
    message,
  };
  return {
    files: ['app/src/**'],
    rules: {
      'import/no-restricted-paths': ['error', {basePath, zones: [...featureZones, sharedZone]}],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  expoConfig,
  {
    rules: {
      // tsc reports these four, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-misused-promises': ['error', {checksVoidReturn: {attributes: false}}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['{app,server,domain}/**'],
    ignores: TEST_FILES,
    rules: {'no-console': 'error'},
  },
  {
    files: ['{server,domain}/src/**'],
    rules: {'import/no-cycle': ['error', {ignoreExternal: true}]},
  },
  {
    files: ['app/**'],
    rules: {'no-restricted-globals': ['error', 'window', 'document']},
  },
  restrictFeatureImports(),
  restrictWorkspaceImports('app', ['server', 'dev']),
  restrictWorkspaceImports('server', ['app', 'dev']),
  restrictWorkspaceImports('domain', ['app', 'server', 'dev']),
);
