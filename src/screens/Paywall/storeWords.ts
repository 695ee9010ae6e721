import type { StoreOutcome } from '../../redux/thunks/purchases';

export const WAITING_FOR_STORE = 'Waiting for the store…';

export const STORE_WORDS: Record<StoreOutcome, string | undefined> = {
  success: 'Pro is on.',
  cancelled: undefined,
  error: 'The store could not finish that, so your plan has not changed.',
  nothingToRestore: 'No earlier purchase was found for this store account.',
};
