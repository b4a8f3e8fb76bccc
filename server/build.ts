import path from 'node:path';
import {buildSync} from 'esbuild';
import {dependencies} from './package.json';

buildSync({
  entryPoints: {main: 'src/main.ts', organiser: 'src/organiser/main.ts'},
  absWorkingDir: __dirname,
  outdir: path.join(__dirname, 'dist'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies)
    .filter(name => name !== '@foyer/contract')
    .concat('@foyer/server'),
});
