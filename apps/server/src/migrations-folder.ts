import { fileURLToPath } from 'node:url';

// This file and the built server both sit one folder below the migrations' parent.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
