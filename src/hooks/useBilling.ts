import { useCallback, useEffect, useState } from 'react';
import {
  buyProduct,
  restorePurchase,
  type StoreOutcome,
} from '../redux/thunks/purchases';
import type { BillingService, Product } from '../services/BillingService';
import { within } from '../utils/promises';
import { useOneAtATime } from './useOneAtATime';
import { useStoreDispatch } from './useStore';

const PRICES_PATIENCE_MS = 10_000;

export type StoreErrand = { buy: string } | 'restore';

/** `products` is null while loading, and empty if the store gave none. */
export function useProducts(billing: BillingService) {
  const [products, setProducts] = useState<Product[] | null>(null);
  const reload = useCallback(() => {
    setProducts(null);
    within(PRICES_PATIENCE_MS, billing.getProducts()).then(setProducts, () =>
      setProducts([]),
    );
  }, [billing]);
  useEffect(reload, [reload]);
  return { products, reload };
}

export function useStoreErrands(
  billing: BillingService,
  onSuccess?: () => void,
) {
  const dispatch = useStoreDispatch();
  const { run, busy } = useOneAtATime();
  const [outcome, setOutcome] = useState<StoreOutcome>();

  const send = (errand: StoreErrand) =>
    run(async () => {
      setOutcome(undefined);
      const result = await dispatch(
        errand === 'restore'
          ? restorePurchase(billing)
          : buyProduct(billing, errand.buy),
      );
      setOutcome(result);
      if (result === 'success') {
        onSuccess?.();
      }
    });

  return { send, busy, outcome };
}
