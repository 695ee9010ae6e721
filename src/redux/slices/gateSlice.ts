import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { OPEN_GATE, type Gate, type Problem } from '../../rules/gate';

export const gateSlice = createSlice({
  name: 'gate',
  initialState: { tries: OPEN_GATE, problem: null as Problem | null },
  reducers: {
    triesChanged(state, { payload }: PayloadAction<Gate>) {
      state.tries = payload;
    },
    problemPosed(state, { payload }: PayloadAction<Problem>) {
      state.problem = payload;
    },
  },
});

export const { triesChanged, problemPosed } = gateSlice.actions;
