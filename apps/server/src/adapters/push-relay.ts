import type { Reminder } from '@evenhand/api';

/** A silent push shows nothing, since the phone holds its own notification for that reminder. */
type Push = Reminder & { token: string; silent: boolean };

export interface PushRelay {
  send(push: Push): Promise<'sent' | 'token_gone'>;
}

export const createPushRelay = ({ url, secret }: { url: string; secret?: string }): PushRelay => ({
  send: async (push) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(secret && { Authorization: `Bearer ${secret}` }),
      },
      body: JSON.stringify(push),
      signal: AbortSignal.timeout(10_000),
    });
    await response.body?.cancel();
    if (response.status === 410) return 'token_gone';
    if (response.ok) return 'sent';
    throw Object.assign(new Error('The push relay refused'), { code: `HTTP_${response.status}` });
  },
});
