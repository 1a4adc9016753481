import { forgetPageDrafts, usePageDraftStore } from '../../stores/pageDraftStore';
import { createDraftActions } from './draftActions';

const textOf = (uri) => `${uri} ${'word '.repeat(20)}`;

let capture, haptics, draft;

const pagesOnceRead = async () =>
  (await draft.whenEveryPage(({ reading }) => reading !== 'waiting')).pages;
const forgotten = () => capture.forgetFile.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  forgetPageDrafts();
  let count = 0;
  capture = {
    editPhoto: jest.fn(async (uri, { quarterTurns }) => ({ uri: `${uri}-${quarterTurns}` })),
    recognizeText: jest.fn(async (uri) => textOf(uri)),
    forgetFile: jest.fn(),
  };
  haptics = { tap: jest.fn(), removed: jest.fn() };
  draft = createDraftActions('draft', { capture, haptics, ids: { uuid: () => `id${++count}` } });
});

test('text follows its page through a move and a removal, each with its haptic', async () => {
  draft.add(['a', 'b', 'c']);
  draft.move(2, 0);
  draft.remove('id2');
  expect((await pagesOnceRead()).map(({ text }) => text)).toEqual([textOf('c-0'), textOf('a-0')]);
  expect(forgotten()).toEqual(['b']);
  expect([haptics.tap.mock.calls.length, haptics.removed.mock.calls.length]).toEqual([1, 1]);
});

test('a page needs 50 characters, and one that fails or hangs does not stop the next', async () => {
  capture.recognizeText
    .mockResolvedValueOnce(`${'x'.repeat(49)}\n\n`)
    .mockRejectedValueOnce(new Error('No model'))
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValueOnce('x'.repeat(50));
  draft.add(['a', 'b', 'c', 'd']);
  await jest.runAllTimersAsync();
  expect((await pagesOnceRead()).map(({ reading }) => reading)).toEqual([
    'unclear',
    'unrecognized',
    'unrecognized',
    'read',
  ]);
});

test('a page turned while it is being read keeps its original and gets the new text', async () => {
  capture.recognizeText.mockImplementationOnce(async () => {
    draft.replace('id1', 'a', { quarterTurns: 1 });
    return textOf('sideways');
  });
  draft.add(['a']);
  expect(await pagesOnceRead()).toMatchObject([{ original: 'a', text: textOf('a-1') }]);
  expect(forgotten()).toEqual(['a-0']);
});

test('photos past the thirtieth are counted and deleted', async () => {
  expect(draft.add(Array.from({ length: 32 }, (_, index) => `photo${index + 1}`))).toBe(2);
  expect(await pagesOnceRead()).toHaveLength(30);
  expect(forgotten()).toEqual(['photo31', 'photo32']);
});

test('a photo still being edited at sign-out leaves no file or text behind', async () => {
  capture.editPhoto.mockImplementationOnce(async () => {
    forgetPageDrafts();
    return { uri: 'late' };
  });
  draft.add(['a']);
  await jest.runAllTimersAsync();
  expect(forgotten()).toEqual(['late']);
  expect(usePageDraftStore.getState()).toEqual({});
});
