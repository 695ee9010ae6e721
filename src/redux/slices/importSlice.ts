import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Refusal } from '../../types/media';

export interface ImportOutcome {
  added: number;
  /** Not tried, because the parent stopped the batch. */
  skipped: number;
  refused: { name: string; refusal: Refusal }[];
}

export type ImportBatch =
  | { step: 'idle' | 'picking' | 'pickerFailed' }
  | { step: 'copying'; current: number; total: number; stopping: boolean }
  | { step: 'finished'; outcome: ImportOutcome };

export const importSlice = createSlice({
  name: 'importBatch',
  initialState: { step: 'idle' } as ImportBatch,
  reducers: {
    importMoved: (_, { payload }: PayloadAction<ImportBatch>) => payload,
    importStopAsked(batch) {
      if (batch.step === 'copying') {
        batch.stopping = true;
      }
    },
  },
  selectors: {
    selectImporting: ({ step }) => step === 'picking' || step === 'copying',
    selectImportStopping: batch => batch.step === 'copying' && batch.stopping,
  },
});

export const { importMoved, importStopAsked } = importSlice.actions;
export const { selectImporting, selectImportStopping } = importSlice.selectors;
