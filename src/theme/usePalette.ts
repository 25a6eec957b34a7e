import { createContext, useContext } from 'react';
import { palettes, type Palette } from './palette';

export const PaletteContext = createContext(palettes.dark);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
