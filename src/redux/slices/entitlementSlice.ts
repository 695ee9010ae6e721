import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { grantsPro, NO_ENTITLEMENT } from '../../rules/entitlement';
import type { Entitlement } from '../../types/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { cached: NO_ENTITLEMENT, pro: false },
  reducers: {
    /** Judges a new record, or the cached one again, by today's date. */
    entitlementJudged: {
      prepare: (record?: Entitlement) => ({
        payload: { record, now: Date.now() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ record?: Entitlement; now: number }>,
      ) {
        state.cached = payload.record ?? state.cached;
        state.pro = grantsPro(state.cached, payload.now);
      },
    },
  },
  selectors: { selectPro: state => state.pro },
});

export const { entitlementJudged } = entitlementSlice.actions;
export const { selectPro } = entitlementSlice.selectors;
