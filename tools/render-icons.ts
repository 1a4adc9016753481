import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const asset = (name: string) => join(import.meta.dirname, '../apps/mobile/assets', name);

const mark = (size: number) => sharp(asset('mark.svg')).resize(size);
const backdrop = () => sharp(asset('backdrop.svg'));
const blank = () =>
  sharp({ create: { width: 1024, height: 1024, channels: 4, background: '#0000' } });

const withMark = async (ground: Sharp, size: number) =>
  ground.composite([{ input: await mark(size).toBuffer() }]);

await (await withMark(backdrop(), 700)).removeAlpha().toFile(asset('icon.png'));
// Android crops an adaptive icon to its middle two thirds.
await (await withMark(blank(), 500)).toFile(asset('adaptive-icon.png'));
await backdrop().toFile(asset('adaptive-backdrop.png'));
await mark(640).toFile(asset('mark.png'));
await mark(96).linear(0, 255).toFile(asset('notification-icon.png'));
