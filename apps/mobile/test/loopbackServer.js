import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { AppError, ERRORS } from '@evenhand/api';

const notFound = () => new AppError('not_found');

/** Answers each 'METHOD /path' with what its handler returns: a body, or an AppError. */
export const startLoopbackServer = async (routes) => {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const body = await text(incoming);
    const request = {
      route: `${incoming.method} ${incoming.url.split('?')[0]}`,
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      body: body ? JSON.parse(body) : undefined,
    };
    requests.push(request);

    const reply = await (routes[request.route] ?? notFound)(request);
    const refused = reply instanceof AppError;
    response.writeHead(refused ? ERRORS[reply.code][0] : 200, {
      'Content-Type': 'application/json',
    });
    response.end(
      JSON.stringify(refused ? { error: { code: reply.code, message: reply.message } } : reply),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
};

export const profileOf = (userId) => ({
  id: '7b0c8a52-52c4-4d6e-9d0a-3f1f6f1c2a11',
  userId,
  email: `${userId}@example.com`,
  displayName: null,
  state: null,
  disclaimerAcceptedAt: '2027-01-04T10:00:00Z',
  freeScansUsed: 1,
  pushToken: null,
  createdAt: '2027-01-04T10:00:00Z',
});
