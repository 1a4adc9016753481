import { createHmac, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { type Scan, scanSchema } from '@evenhand/api';
import { DEV_SETTINGS } from '../dev-server';
import type { Outbox } from '../outbox';
import { SHORT_CONTRACT } from './contracts';

export const fromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A reply's `body` is its JSON, or else its bytes. */
export const send = async (url: string, request: RequestInit) => {
  const reply = await fetch(url, request);
  const bytes = Buffer.from(await reply.arrayBuffer());
  const isJson = reply.headers.get('content-type')?.includes('json');
  return { status: reply.status, body: isJson ? JSON.parse(bytes.toString()) : bytes };
};

export const callerOf =
  (url: string, token?: string) => (method: string, path: string, body?: unknown) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    return send(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };

export const lastCode = (outbox: Outbox, email: string) =>
  outbox.mailTo(email)[0]?.text.match(/\b\d{6}\b/)?.[0];

export const sendBillingEvent = (
  url: string,
  event: object,
  secret = DEV_SETTINGS.BILLING_SECRET,
) => {
  const body = JSON.stringify(event);
  const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
  const headers = { 'content-type': 'application/json', 'x-evenhand-signature': signature };
  return send(`${url}/billing/events`, { method: 'POST', headers, body });
};

export const sessionOf = (url: string, token: string) => {
  const call = callerOf(url, token);

  const saver =
    (path: string, usual: object) =>
    async (fields: object = {}, id: string = randomUUID()) => {
      await call('PUT', `${path}/${id}`, { ...usual, updatedAt: fromNow(0), ...fields });
      return id;
    };

  const whenEnded = async (scanId: string): Promise<Scan> => {
    const scan = scanSchema.parse((await call('GET', `/scans/${scanId}`)).body);
    const hasEnded = scan.status === 'done' || scan.status === 'failed';
    return hasEnded ? scan : setTimeout(100, scanId).then(whenEnded);
  };

  return {
    token,
    call,
    whenEnded,
    read: async (path: string) => (await call('GET', path)).body,
    saveCase: saver('/cases', { title: 'A case', type: 'other', state: 'CA' }),
    saveDeadline: saver('/deadlines', { title: 'A deadline', kind: 'answer_due' }),
    savePrepEntry: saver('/prep-entries', {
      kind: 'item',
      target: 'filing',
      createdAt: fromNow(0),
    }),
    scan: async (request: object = { pages: [SHORT_CONTRACT] }) =>
      whenEnded((await call('POST', '/scans', request)).body.id),
  };
};
