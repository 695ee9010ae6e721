import type { Entitlement } from '../types/entitlement';

export type Product = {
  id: string;
  /** As the store formats it, with its currency. */
  price: string;
} & ({ kind: 'lifetime' } | { kind: 'subscription'; period: 'month' | 'year' });

export type PurchaseResult =
  | { status: 'success'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'error' };

/** Sits on an app store's own billing. Any call may reject or never answer. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
