import { AppError } from '@evenhand/api';
import { startLoopbackServer } from '../../test/loopbackServer';
import { ConnectionError } from '../utils/errors';
import { createHttp } from './api/http';
import { createCheckoutBilling } from './checkoutBilling';

const openUrl = jest.fn();
let server;

const billingOn = async (routes) => {
  server = await startLoopbackServer(routes);
  return createCheckoutBilling(createHttp({ baseUrl: server.url, getToken: () => 'ana' }), openUrl);
};

afterEach(() => {
  server.stop();
  openUrl.mockReset();
});

test('offers and the entitlement come from the server', async () => {
  const offer = { productId: 'document', name: 'One document', priceCents: 900, period: null };
  const entitlement = { pro: false, expiresAt: null, documentCredits: 2 };
  const billing = await billingOn({
    'GET /billing/offers': () => [offer],
    'GET /entitlement': () => entitlement,
  });

  expect(await billing.getOffers()).toEqual([offer]);
  expect(await billing.getEntitlement()).toEqual(entitlement);
  expect(await billing.restore()).toEqual(entitlement);
});

test('a purchase opens the checkout page and grants nothing itself', async () => {
  const url = 'https://pay.example.com/checkout';
  const billing = await billingOn({ 'POST /billing/checkout': () => ({ url }) });

  expect(await billing.purchase('pro_annual')).toBe('pending');
  expect(openUrl).toHaveBeenCalledWith(url);
  expect(server.requests).toEqual([
    { route: 'POST /billing/checkout', token: 'ana', body: { productId: 'pro_annual' } },
  ]);
});

test('with no checkout address, purchases are unavailable', async () => {
  const billing = await billingOn({ 'POST /billing/checkout': () => ({ url: null }) });

  expect(await billing.purchase('document')).toBe('unavailable');
  expect(openUrl).not.toHaveBeenCalled();
});

test('a refusal, a malformed reply and an absent server each fail in their own way', async () => {
  const billing = await billingOn({
    'POST /billing/checkout': () => new AppError('too_often', 'Wait a minute.'),
    'GET /entitlement': () => ({ pro: 'yes' }),
  });

  await expect(billing.purchase('document')).rejects.toMatchObject({
    code: 'too_often',
    message: 'Wait a minute.',
  });
  await expect(billing.restore()).rejects.toMatchObject({ code: 'internal' });
  server.stop();
  await expect(billing.restore()).rejects.toBeInstanceOf(ConnectionError);
});
