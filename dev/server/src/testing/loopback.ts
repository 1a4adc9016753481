import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const readRequest = async (request: IncomingMessage) => ({
  authorization: request.headers.authorization,
  body: JSON.parse(await text(request)),
});

type Received = Awaited<ReturnType<typeof readRequest>> & { reply: ServerResponse };

/** Stands where an operator's service would. A test sets `answer`, or answers from `received`. */
export const startLoopback = async (answer: (received: Received) => unknown) => {
  const server = createServer(async (request, reply) => {
    const read = await readRequest(request).catch(() => null);
    if (!read) return;
    loopback.received.push({ ...read, reply });
    loopback.answer({ ...read, reply });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const loopback = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received: [] as Received[],
    answer,
    stop: (): void => server.close().closeAllConnections(),
  };
  return loopback;
};

/** Answers as a language model that wrote `content`. */
export const writes =
  (content: unknown) =>
  ({ reply }: Received) => {
    const message = { content: typeof content === 'string' ? content : JSON.stringify(content) };
    reply.end(JSON.stringify({ choices: [{ message, finish_reason: 'stop' }] }));
  };
