import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {
    restored: false,
    /** The session that was already asleep at launch. It reopens black. */
    sleptBeforeLaunch: null as string | null,
    /** The parent is out at a picker, the store or a system page, and is expected back. */
    onTrip: false,
    reducedMotion: false,
  },
  reducers: {
    restoreFinished(
      state,
      { payload }: PayloadAction<{ asleepId: string | null }>,
    ) {
      state.restored = true;
      state.sleptBeforeLaunch = payload.asleepId;
    },
    tripChanged(state, { payload }: PayloadAction<boolean>) {
      state.onTrip = payload;
    },
    reducedMotionChanged(state, { payload }: PayloadAction<boolean>) {
      state.reducedMotion = payload;
    },
  },
});

export const { restoreFinished, tripChanged, reducedMotionChanged } =
  lifecycleSlice.actions;
