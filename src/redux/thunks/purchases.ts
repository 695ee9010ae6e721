import type {
  BillingService,
  PurchaseResult,
} from '../../services/BillingService';
import type { Entitlement } from '../../types/entitlement';
import { ignore } from '../../utils/promises';
import { entitlementJudged } from '../slices/entitlementSlice';
import type { Thunk } from '../state';
import { asTrip } from './trips';

export type StoreOutcome = PurchaseResult['status'] | 'nothingToRestore';

const accept =
  (entitlement: Entitlement): Thunk =>
  (dispatch, _, { records }) => {
    dispatch(entitlementJudged(entitlement));
    // The store has the purchase, so the next verification saves it again.
    records.entitlement.write(entitlement).catch(ignore);
  };

/** A failed or silent verification leaves the cached record standing. */
export const verifyEntitlement =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { billing }) => {
    dispatch(entitlementJudged());
    const before = getState().entitlement.cached;
    const answer = await billing?.getEntitlement().catch(ignore);
    // An answer asked for before a purchase must not undo it.
    if (answer && getState().entitlement.cached === before) {
      dispatch(accept(answer));
    }
  };

export const buyProduct =
  (billing: BillingService, productId: string): Thunk<Promise<StoreOutcome>> =>
  async (dispatch, _, { usage }) => {
    const result = await dispatch(
      asTrip(() => billing.purchase(productId)),
    ).catch((): PurchaseResult => ({ status: 'error' }));
    if (result.status === 'success') {
      dispatch(accept(result.entitlement));
    }
    usage.add({ name: 'purchase_finished', props: { outcome: result.status } });
    return result.status;
  };

export const restorePurchase =
  (billing: BillingService): Thunk<Promise<StoreOutcome>> =>
  async dispatch => {
    const found = await dispatch(asTrip(() => billing.restore())).catch(ignore);
    if (!found?.isPro) {
      return found ? 'nothingToRestore' : 'error';
    }
    dispatch(accept(found));
    return 'success';
  };
