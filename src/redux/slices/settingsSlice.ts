import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FIRST_SETTINGS } from '../../rules/settings';
import type { Settings } from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { values: FIRST_SETTINGS, unsaved: false },
  reducers: {
    settingsRestored(state, { payload }: PayloadAction<Settings>) {
      state.values = payload;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
    },
    settingsSaveEnded(state, { payload }: PayloadAction<{ saved: boolean }>) {
      state.unsaved = !payload.saved;
    },
  },
  selectors: {
    selectSettings: state => state.values,
    selectUnsaved: state => state.unsaved,
  },
});

export const { settingsRestored, settingsChanged, settingsSaveEnded } =
  settingsSlice.actions;
export const { selectSettings, selectUnsaved } = settingsSlice.selectors;
