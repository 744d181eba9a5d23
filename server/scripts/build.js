// Plain JavaScript, so that the build needs no development dependency.
import { build } from 'esbuild';

await build({
  entryPoints: {
    main: 'src/main.ts',
    migrate: 'src/migrate.ts',
    operations: 'src/cli/main.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  tsconfig: 'tsconfig.json',
  // Packages load from node_modules. The domain package is TypeScript source, so it is bundled.
  packages: 'external',
  alias: { '@tiemloc/domain': '../domain/src/index.ts' },
});
