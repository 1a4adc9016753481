import { randomUUID } from 'node:crypto';
import { phoneStorage } from '../../services/phoneStorage';
import { forgetPageDrafts, usePageDraftStore } from '../../stores/pageDraftStore';
import { useToastStore } from '../../stores/toastStore';
import { createDraftActions } from './draftActions';
import { keepDrafts } from './keepDrafts';

let disk, stopKeeping;

const services = {
  ids: { uuid: randomUUID },
  haptics: { tap: jest.fn() },
  capture: {
    editPhoto: async (uri) => disk.add(`${uri}-cropped`) && { uri: `${uri}-cropped` },
    recognizeText: async (uri) => `Tenant shall pay ${uri}`,
    keepOnlyFiles: (uris) => [...(disk = new Set(uris.filter((uri) => disk.has(uri))))],
  },
};
const draft = createDraftActions('Scan', services);

const stored = () => phoneStorage.getItem('evenhand.pageDrafts');
const onceRead = () => draft.whenEveryPage(({ reading }) => reading !== 'waiting');

const restart = async () => {
  stopKeeping?.();
  forgetPageDrafts();
  stopKeeping = await keepDrafts(services);
};

beforeEach(async () => {
  jest.restoreAllMocks();
  forgetPageDrafts();
  await restart();
  disk = new Set(['a', 'b', 'stray']);
  draft.add(['a', 'b']);
  await onceRead();
});

test('pages outlast a restart in their order, though their text is never stored', async () => {
  draft.move(1, 0);
  draft.markSent('a-scan');
  expect(await stored()).not.toContain('Tenant');

  await restart();
  expect(await onceRead()).toMatchObject({
    sentAs: 'a-scan',
    pages: [{ text: 'Tenant shall pay b-cropped' }, { text: 'Tenant shall pay a-cropped' }],
  });
  expect(disk.has('stray')).toBe(false);
});

test('a photo that the system cleared away is reported, and the rest are kept', async () => {
  disk.delete('a');
  await restart();
  expect((await onceRead()).pages).toMatchObject([{ original: 'b' }]);
  expect(useToastStore.getState().toast.message).toMatch(/^1 page .* could not be kept/);
});

test('pages left for a week are deleted', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 8 * 86_400_000);
  await restart();
  expect([usePageDraftStore.getState(), disk.size, await stored()]).toEqual([{}, 0, '[]']);
});

test('signing out leaves no record of them', async () => {
  forgetPageDrafts();
  expect(await stored()).toBe('[]');
});
