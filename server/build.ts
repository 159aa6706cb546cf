import {buildSync} from 'esbuild';

import {dependencies} from './package.json';

buildSync({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they cannot be loaded at run time.
  external: Object.keys(dependencies).filter(name => !name.startsWith('@plumtill/')),
});
