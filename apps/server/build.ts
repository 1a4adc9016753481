import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

const [outdir = 'dist'] = process.argv.slice(2);

await rm(outdir, { recursive: true, force: true });

await build({
  entryPoints: ['src/main.ts', 'src/**/*.thread.ts', '../../packages/intake/src/**/*.thread.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [
    {
      // Our workspaces are TypeScript source, so they are bundled. Libraries load from node_modules.
      name: 'external-libraries',
      setup: (bundler) =>
        bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
          kind === 'entry-point' || path.startsWith('@evenhand/') ? null : { external: true },
        ),
    },
  ],
});
