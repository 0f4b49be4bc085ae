import * as z from 'zod/mini';

const productIdSchema = z.enum(['monthly', 'sixMonth', 'annual', 'lifetime']);
export type ProductId = z.infer<typeof productIdSchema>;

/** Times are epoch ms. Pro with no `expiresAt` never ends. */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.nullable(productIdSchema),
  expiresAt: z.nullable(z.number()),
  isTrial: z.boolean(),
  lastVerifiedAt: z.number(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  pro: false,
  productId: null,
  expiresAt: null,
  isTrial: false,
  lastVerifiedAt: 0,
};

export interface Product {
  id: ProductId;
  /** Already formatted for the user's locale. */
  price: string;
  trialDays?: number;
}

export type BillingResult =
  | { status: 'success'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'error'; message: string };

/** `signal` asks a call to stop. A store that has already charged still answers `success`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId, signal?: AbortSignal): Promise<BillingResult>;
  restore(signal?: AbortSignal): Promise<BillingResult>;
  /** Rejects when the store can't be reached. */
  currentEntitlement(): Promise<Entitlement>;
}
