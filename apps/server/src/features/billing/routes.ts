import { billingEventSchema, checkoutSchema, entitlementSchema, offerSchema } from '@evenhand/api';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { getEntitlement } from './get-entitlement';
import { checkoutFor, listOffers } from './offers';
import { recordBillingEvent } from './record-event';
import { requireSignature } from './require-signature';

export const billingEventRoutes = (services: Services) =>
  createRouter().openapi(
    {
      method: 'post',
      path: '/billing/events',
      description: 'Needs `X-Evenhand-Signature: sha256=<hex HMAC of the body>`.',
      security: [],
      middleware: requireSignature(services.billing.secret),
      request: { body: jsonBody(billingEventSchema) },
      responses: { 200: jsonReply(entitlementSchema, "The user's entitlement after the event") },
    },
    async (c) => c.json(await recordBillingEvent(services, c.req.valid('json'))),
  );

export const billingRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/entitlement',
        responses: { 200: jsonReply(entitlementSchema, 'Plan and credits') },
      },
      async (c) => c.json(await getEntitlement(services.db, c.var.userId)),
    )
    .openapi(
      {
        method: 'get',
        path: '/billing/offers',
        responses: { 200: jsonReply(offerSchema.array(), 'What can be bought') },
      },
      (c) => c.json(listOffers(services)),
    )
    .openapi(
      {
        method: 'post',
        path: '/billing/checkout',
        request: { body: jsonBody(offerSchema.pick({ productId: true })) },
        responses: { 200: jsonReply(checkoutSchema, 'Where to pay') },
      },
      (c) => c.json(checkoutFor(services, { userId: c.var.userId, ...c.req.valid('json') })),
    );
