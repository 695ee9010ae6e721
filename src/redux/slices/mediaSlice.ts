import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { LibraryContents } from '../../services/media/mediaLibrary';

interface Shelf extends LibraryContents {
  status: 'loading' | 'ready' | 'unreadable';
}

const itemsOf = (shelf: Shelf) => shelf.items;

export const mediaSlice = createSlice({
  name: 'media',
  initialState: { status: 'loading', items: [], noRoom: null } as Shelf,
  reducers: {
    libraryChanged: (
      _,
      { payload }: PayloadAction<LibraryContents>,
    ): Shelf => ({
      ...payload,
      status: 'ready',
    }),
    libraryUnreadable(shelf) {
      shelf.status = 'unreadable';
    },
  },
  selectors: {
    selectNoRoom: shelf => shelf.noRoom,
    selectFamilyItems: createSelector(itemsOf, items =>
      items.filter(item => item.source === 'family_import'),
    ),
    selectChildItems: createSelector(itemsOf, items =>
      items.filter(item => item.source !== 'family_import'),
    ),
    selectVideosThenPhotos: createSelector(itemsOf, items => [
      ...items.filter(item => item.type === 'video'),
      ...items.filter(item => item.type === 'photo'),
    ]),
  },
});

export const { libraryChanged, libraryUnreadable } = mediaSlice.actions;
export const {
  selectNoRoom,
  selectFamilyItems,
  selectChildItems,
  selectVideosThenPhotos,
} = mediaSlice.selectors;
