import { rm } from 'node:fs/promises';
import { bundle } from './bundle';

const [outdir = 'dist'] = process.argv.slice(2);

await rm(outdir, { recursive: true, force: true });
await bundle('src/main.ts', outdir);
