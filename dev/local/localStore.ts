import { storedRecord, valueOr } from '../../src/db/record';
import { entitlementSchema } from '../../src/db/records';
import { NO_ENTITLEMENT } from '../../src/rules/entitlement';
import type {
  BillingService,
  Product,
} from '../../src/services/BillingService';
import type { Entitlement } from '../../src/types/entitlement';

export const STORE_MOODS = [
  'succeed',
  'cancel',
  'fail',
  'hang',
  'expire',
] as const;
export type StoreMood = (typeof STORE_MOODS)[number];

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

const PRODUCTS: Product[] = [
  { id: 'pro.monthly', kind: 'subscription', period: 'month', price: '$2.99' },
  { id: 'pro.lifetime', kind: 'lifetime', price: '$24.99' },
];

/** A store that takes no money, and keeps what was bought in device storage. */
export function createLocalStore(mood: () => StoreMood): BillingService {
  const bought = storedRecord<Entitlement>('dev.store', 1, entitlementSchema);
  const answer = () =>
    mood() === 'hang' ? new Promise<never>(() => {}) : Promise.resolve();

  async function getEntitlement() {
    await answer();
    if (mood() === 'fail') {
      throw new Error('The local store is set to fail');
    }
    const owned = valueOr(await bought.read(), NO_ENTITLEMENT);
    const lapsed = owned.kind === 'subscription' && mood() === 'expire';
    return { ...(lapsed ? NO_ENTITLEMENT : owned), lastVerifiedAt: Date.now() };
  }

  return {
    getProducts: () => answer().then(() => PRODUCTS),
    async purchase(productId) {
      await answer();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (mood() === 'cancel') {
        return { status: 'cancelled' };
      }
      if (mood() === 'fail' || !product) {
        return { status: 'error' };
      }
      const entitlement: Entitlement = {
        isPro: true,
        kind: product.kind,
        expiresAt: product.kind === 'lifetime' ? null : Date.now() + MONTH_MS,
        lastVerifiedAt: Date.now(),
      };
      await bought.write(entitlement);
      return { status: 'success', entitlement };
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
