import { buildSync } from 'esbuild';
import { dependencies } from '../packages/server/package.json';

// The shared package is TypeScript source, so it is compiled in. Node loads the others.
const externalPackages = Object.keys(dependencies).filter((name) => name !== '@hanekumi/shared');

buildSync({
  entryPoints: ['packages/server/src/main.ts', 'packages/server/src/worker.ts'],
  outdir: 'packages/server/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  external: [...externalPackages, '@hanekumi/server/package.json'],
  logLevel: 'info',
});
