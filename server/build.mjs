import path from 'node:path';
import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/taskWorker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspace's own packages are TypeScript source, so they alone are bundled.
  packages: 'external',
  alias: {
    '@rambla/core': path.join(import.meta.dirname, '../packages/core/src/index.ts'),
    '@rambla/tokens': path.join(import.meta.dirname, '../packages/tokens/src/index.ts'),
  },
  logLevel: 'info',
});
