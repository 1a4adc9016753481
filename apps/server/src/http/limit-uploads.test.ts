import { Hono } from 'hono';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { limitUploads } from './limit-uploads';

const LARGE_PIECE = new Uint8Array(100 * 1024 ** 2);

let app;
beforeEach(() => {
  vi.useFakeTimers();
  app = new Hono()
    .post('/', limitUploads(), async (context) => {
      await context.req.raw.body.pipeTo(new WritableStream());
      return context.text('arrived');
    })
    .onError((_, context) => context.text('failed'));
});
afterEach(() => vi.useRealTimers());

const startUpload = () => {
  let sender;
  const reply = app.request('/', {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=edge' },
    body: new ReadableStream({ start: (controller) => (sender = controller) }),
    duplex: 'half',
  });
  sender.enqueue(LARGE_PIECE);
  return { sender, outcome: reply.then((response) => response.text()) };
};

test.each([
  ['is cut off', (sender) => sender.error(new Error('aborted'))],
  ['falls silent for a minute', () => vi.advanceTimersByTimeAsync(60_000)],
])('an upload that %s leaves room for the next try', async (_, fail) => {
  const first = startUpload();
  await vi.advanceTimersByTimeAsync(0);
  await fail(first.sender);
  await vi.advanceTimersByTimeAsync(0);

  const second = startUpload();
  second.sender.close();
  expect(await second.outcome).toBe('arrived');
  expect(await first.outcome).toBe('failed');
});

test('a slow upload goes on for as long as it keeps sending', async () => {
  const { sender, outcome } = startUpload();
  for (let pauses = 0; pauses < 3; pauses++) {
    await vi.advanceTimersByTimeAsync(50_000);
    sender.enqueue(new Uint8Array(1));
  }
  sender.close();
  expect(await outcome).toBe('arrived');
});
