import type { SystemPage } from '../../services/SystemPages';
import { tripChanged } from '../slices/lifecycleSlice';
import type { Thunk } from '../state';

/** Runs something that may put the app in the background, without Settings closing. */
export const asTrip =
  <T>(errand: () => Promise<T>): Thunk<Promise<T>> =>
  async dispatch => {
    dispatch(tripChanged(true));
    try {
      return await errand();
    } finally {
      dispatch(tripChanged(false));
    }
  };

/** This trip has no answer to wait for: it ends when the app comes back. */
export const visitSystemPage =
  (page: SystemPage): Thunk =>
  (dispatch, _, { systemPages }) => {
    dispatch(tripChanged(true));
    systemPages.open(page).catch(() => dispatch(tripChanged(false)));
  };
