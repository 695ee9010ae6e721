import type { Addition } from '../../services/media/mediaLibrary';
import { PHOTO_EDGE, type Incoming } from '../../services/media/staging';
import type { MediaItem, MediaSource } from '../../types/media';
import { ignore } from '../../utils/promises';
import {
  importMoved,
  selectImporting,
  selectImportStopping,
  type ImportOutcome,
} from '../slices/importSlice';
import { libraryUnreadable } from '../slices/mediaSlice';
import type { Thunk } from '../state';
import { asTrip } from './trips';

export const refreshLibrary =
  (): Thunk =>
  (dispatch, _, { library }) => {
    library.refresh().catch(() => dispatch(libraryUnreadable()));
  };

export const keepChildPhoto =
  (
    source: Exclude<MediaSource, 'family_import'>,
    photo: Incoming,
  ): Thunk<Promise<Addition>> =>
  (_dispatch, _getState, { library }) =>
    library.add(source, photo);

export const deleteItems =
  (items: MediaItem[]): Thunk<Promise<void>> =>
  (_dispatch, _getState, { library }) =>
    library.remove(items.map(item => item.id));

export const importFamilyMedia =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { picker, library }) => {
    if (selectImporting(getState())) {
      return;
    }
    dispatch(importMoved({ step: 'picking' }));
    const files = await dispatch(asTrip(() => picker.pick(PHOTO_EDGE))).catch(
      ignore,
    );
    const total = files?.length ?? 0;
    const outcome: ImportOutcome = { added: 0, skipped: total, refused: [] };

    for (const [index, { name, ...file }] of (files ?? []).entries()) {
      if (selectImportStopping(getState())) {
        break;
      }
      dispatch(
        importMoved({
          step: 'copying',
          current: index + 1,
          total,
          stopping: false,
        }),
      );
      const addition = await library.add('family_import', file);
      outcome.skipped -= 1;
      if ('item' in addition) {
        outcome.added += 1;
      } else {
        outcome.refused.push({ name, refusal: addition.refusal });
      }
    }

    await library.sweepTemp();
    dispatch(
      importMoved(
        total > 0
          ? { step: 'finished', outcome }
          : { step: files ? 'idle' : 'pickerFailed' },
      ),
    );
  };

/** Clears the last batch's report, but never a batch that is still running. */
export const dismissImportReport = (): Thunk => (dispatch, getState) => {
  if (!selectImporting(getState())) {
    dispatch(importMoved({ step: 'idle' }));
  }
};
