import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromNow, sendBillingEvent } from './testing/client';
import { newAuthor } from './testing/document-author';
import { startTestServer } from './testing/test-server';

const NOTHING = { pro: false, expiresAt: null, documentCredits: 0 };

let server;
beforeAll(async () => {
  const environment = { CHECKOUT_URL: 'https://pay.example.com/?shop=7', DOCUMENT_CENTS: '499' };
  server = await startTestServer({ environment });
});
afterAll(() => server.stop());

const report = (event) => sendBillingEvent(server.url, event);
const refund = (purchase) => report({ ...purchase, type: 'refund' });

const purchaseBy = (user, productId, expiresAt) => ({
  type: 'purchase',
  purchaseId: `Nº ${randomUUID()}`,
  userId: user.id,
  productId,
  expiresAt,
});

const monthsLeft = ({ body }) =>
  Math.round((Date.parse(body.expiresAt) - Date.now()) / (30.4 * 86_400_000));

test('an event that is unsigned or badly signed grants nothing', async () => {
  const user = await server.newUser();
  const event = purchaseBy(user, 'pro_annual');
  const refused = { status: 401, body: { error: { code: 'bad_signature' } } };
  expect(await sendBillingEvent(server.url, event, 'another secret')).toMatchObject(refused);
  expect(await user.call('POST', '/billing/events', event)).toMatchObject(refused);
  expect(await user.read('/entitlement')).toEqual(NOTHING);
});

test('an event repeated, even at once, grants once, and to one user', async () => {
  const [user, other] = [await server.newUser(), await server.newUser()];
  const event = purchaseBy(user, 'document');
  const replies = await Promise.all(Array(5).fill(event).map(report));
  expect(replies).toEqual(Array(5).fill({ status: 200, body: { ...NOTHING, documentCredits: 1 } }));

  expect((await report({ ...event, userId: other.id })).status).toBe(400);
  expect((await refund({ ...event, userId: other.id })).status).toBe(400);
  expect((await report({ ...event, userId: randomUUID() })).status).toBe(404);
  expect(await other.read('/entitlement')).toEqual(NOTHING);
  expect((await user.read('/entitlement')).documentCredits).toBe(1);
});

test.each(['document', 'pro_monthly'])(
  'a refund takes back %s, in any order',
  async (productId) => {
    const user = await server.newUser();
    for (const order of [
      [report, refund],
      [refund, report],
      [report, refund, report],
    ]) {
      const purchase = purchaseBy(user, productId);
      for (const deliver of order) expect((await deliver(purchase)).status).toBe(200);
      expect(await user.read('/entitlement')).toEqual(NOTHING);
    }
  },
);

test('plans add up, and the refund of an earlier one shortens the whole', async () => {
  const user = await server.newUser();
  const annual = purchaseBy(user, 'pro_annual');
  expect(monthsLeft(await report(annual))).toBe(12);
  expect(monthsLeft(await report(purchaseBy(user, 'pro_monthly')))).toBe(13);
  expect(monthsLeft(await report(annual))).toBe(13);
  expect(monthsLeft(await refund(annual))).toBe(1);
});

test('Pro lasts to the latest stated end, whichever event comes last', async () => {
  const user = await server.newUser();
  const lapsed = purchaseBy(user, 'pro_monthly', fromNow(-1));
  expect((await report(lapsed)).body).toEqual({ ...NOTHING, expiresAt: lapsed.expiresAt });

  const expiresAt = fromNow(600);
  await report({ ...lapsed, type: 'renewal', expiresAt });
  await report(purchaseBy(user, 'pro_monthly', fromNow(300)));
  await report(purchaseBy(user, 'document', fromNow(900)));
  expect((await report(lapsed)).body).toEqual({ pro: true, expiresAt, documentCredits: 1 });
});

test('a spent credit never returns, and its refund takes no other', async () => {
  const author = await newAuthor(server);
  const purchase = purchaseBy(author, 'document');
  await report(purchase);
  const { body: letter } = await author.generate('validation_letter');
  expect(letter.purchaseId).toBe(purchase.purchaseId);

  await author.call('DELETE', `/documents/${letter.id}`);
  expect((await report(purchase)).body).toEqual(NOTHING);
  await author.buy('document');
  expect((await refund(purchase)).body.documentCredits).toBe(1);
});

test("offers and checkout follow the operator's settings, and grant nothing", async () => {
  const user = await server.newUser();
  expect(await user.read('/billing/offers')).toMatchObject([
    { productId: 'pro_monthly', period: 'month' },
    { productId: 'pro_annual', period: 'year' },
    { productId: 'document', priceCents: 499 },
  ]);
  const { body } = await user.call('POST', '/billing/checkout', { productId: 'document' });
  expect(body.url).toBe(`https://pay.example.com/?shop=7&userId=${user.id}&productId=document`);
  expect(await user.read('/entitlement')).toEqual(NOTHING);
});
