import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const QUIET_NETWORK_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const findChromium = (): string => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PROGRAM_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...MAC_APPS];
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;

  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its program file.');
  return process.exit(1);
};
