import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Records } from '../db/records';
import type { AppServices } from '../services/AppServices';
import type { MediaLibrary } from '../services/media/mediaLibrary';
import type { UsageQueue } from '../services/usageQueue';
import { entitlementSlice } from './slices/entitlementSlice';
import { gateSlice } from './slices/gateSlice';
import { importSlice } from './slices/importSlice';
import { lifecycleSlice } from './slices/lifecycleSlice';
import { mediaSlice } from './slices/mediaSlice';
import { playtimeSlice } from './slices/playtimeSlice';
import { settingsSlice } from './slices/settingsSlice';

export const reducer = combineSlices(
  entitlementSlice,
  gateSlice,
  importSlice,
  lifecycleSlice,
  mediaSlice,
  playtimeSlice,
  settingsSlice,
);

/** What thunks and listeners work with. */
export interface Toolkit extends AppServices {
  records: Records;
  library: MediaLibrary;
  usage: UsageQueue;
}

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, Toolkit, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Toolkit,
  UnknownAction
>;
export type Listen = TypedStartListening<StoreState, StoreDispatch, Toolkit>;
