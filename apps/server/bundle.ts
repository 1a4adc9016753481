import { build } from 'esbuild';

/** Writes a program, and beside it each thread that it may start. */
export const bundle = (entry: string, outdir: string) =>
  build({
    absWorkingDir: import.meta.dirname,
    entryPoints: [entry, 'src/**/*.thread.ts', '../../packages/intake/src/**/*.thread.ts'],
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
