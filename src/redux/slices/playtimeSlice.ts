import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  advancePlaytime,
  chargeOf,
  isAwake,
  NO_PLAYTIME,
  type PlaytimeEvent,
} from '../../rules/playtime';
import { monotonicNow } from '../../utils/clock';

export const playtimeSlice = createSlice({
  name: 'playtime',
  initialState: NO_PLAYTIME,
  reducers: {
    playtimeEvent: {
      prepare: (event: PlaytimeEvent) => ({
        payload: { event, now: monotonicNow() },
      }),
      reducer: (
        state,
        { payload }: PayloadAction<{ event: PlaytimeEvent; now: number }>,
      ) => advancePlaytime(state, payload.event, payload.now),
    },
  },
  selectors: {
    selectSide({ session }) {
      if (session?.state === 'asleep') {
        return 'sleep';
      }
      return isAwake(session) ? 'child' : 'parent';
    },
    selectCharge: ({ session }) => (session ? chargeOf(session) : 0),
    selectRunning: ({ session }) => session?.state === 'running',
    selectGateOpen: ({ pauses }) => pauses.includes('gate'),
    selectInterrupted: ({ pauses }) => pauses.length > 0,
  },
});

export const { playtimeEvent } = playtimeSlice.actions;
export const {
  selectSide,
  selectCharge,
  selectRunning,
  selectGateOpen,
  selectInterrupted,
} = playtimeSlice.selectors;
