import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FROM_DEV = /(^|\/)dev\/(mobile|server)\/|@evenhand\/dev-/;

const sourcesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);

const exported = mkdtempSync(join(tmpdir(), 'evenhand-export-'));
process.once('exit', () => rmSync(exported, { recursive: true, force: true }));

execFileSync('npm', ['run', '-s', 'build'], { stdio: 'inherit' });
execFileSync(
  'npx',
  // Bytecode adds nothing to this check, and its compiler does not run on Arm Linux.
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    exported,
  ],
  {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', API_URL: 'https://api.example.com' },
  },
);

const BUNDLES = {
  server: 'apps/server/dist',
  iOS: join(exported, '_expo/static/js/ios'),
  Android: join(exported, '_expo/static/js/android'),
};

for (const [name, folder] of Object.entries(BUNDLES)) {
  const sources = sourcesIn(folder);
  const fromDev = sources.filter((source) => FROM_DEV.test(source));
  // Our other workspaces must show, or finding nothing from dev/ would prove nothing.
  const showsWorkspaces = sources.some((source) => source.includes('packages/api/'));
  console.log(`${name}: ${sources.length} sources, ${fromDev.length} from dev/`, ...fromDev);
  if (fromDev.length > 0 || !showsWorkspaces) process.exitCode = 1;
}
