import { createContext, use } from 'react';

import { PALETTES, type Palette } from '@/constants/theme';
import type { ThemeName } from '@/types/settings';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
