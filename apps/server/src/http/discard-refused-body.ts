import { finished } from 'node:stream/promises';
import type { HttpBindings } from '@hono/node-server';
import { createMiddleware } from 'hono/factory';

const WAIT_MS = 1_000;

/** With its body left unread, a caller may not hear the refusal, and would lose its next request. */
export const discardRefusedBody = createMiddleware<{ Bindings: HttpBindings }>(
  async (context, next) => {
    await next();
    if (!context.error) return;
    const rest = context.env.incoming.removeAllListeners('data').resume();
    await finished(rest, { signal: AbortSignal.timeout(WAIT_MS) }).catch(() =>
      context.header('Connection', 'close'),
    );
  },
);
