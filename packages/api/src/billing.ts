import { z } from 'zod';
import { centsSchema, idSchema, instantSchema, textSchema } from './values';

export const productIdSchema = z.enum(['pro_monthly', 'pro_annual', 'document']);

export const entitlementSchema = z.object({
  pro: z.boolean(),
  expiresAt: instantSchema.nullable(),
  documentCredits: z.int(),
});

export const offerSchema = z.object({
  productId: productIdSchema,
  name: z.string(),
  priceCents: centsSchema,
  period: z.enum(['month', 'year']).nullable(),
});

/** `url` is null where the operator has set no checkout address. */
export const checkoutSchema = z.object({ url: z.string().nullable() });

export const billingEventSchema = z.object({
  type: z.enum(['purchase', 'renewal', 'refund']),
  /** Names one payment. Each renewal has its own, and a refund gives the one that it takes back. */
  purchaseId: textSchema(200).min(1),
  userId: idSchema,
  productId: productIdSchema,
  /** The end of the period paid for. Left out, it is a month or a year on. */
  expiresAt: instantSchema.optional(),
});

export type ProductId = z.infer<typeof productIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type BillingEvent = z.infer<typeof billingEventSchema>;
