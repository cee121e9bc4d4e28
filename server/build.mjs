import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/workers/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspace's own packages are TypeScript source, so they are bundled. So is zod, whose
  // unused locales and modules would take 5 MB in each process.
  packages: 'external',
  alias: {
    '@rambla/core': path.join(import.meta.dirname, '../packages/core/src/index.ts'),
    '@rambla/tokens': path.join(import.meta.dirname, '../packages/tokens/src/index.ts'),
    zod: fileURLToPath(import.meta.resolve('zod')),
  },
  logLevel: 'info',
});
