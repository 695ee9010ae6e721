import { createContext, use, useMemo } from 'react';
import { DAY, type Palette } from '../constants/palette';

export const PaletteContext = createContext(DAY);

export const usePalette = () => use(PaletteContext);

/** A styles file's sheet, in the palette of the moment. */
export function useSheet<Sheet>(sheetFor: (palette: Palette) => Sheet) {
  const palette = usePalette();
  return useMemo(() => sheetFor(palette), [sheetFor, palette]);
}
