import { Cardo_400Regular } from '@expo-google-fonts/cardo/400Regular';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';

import { Loaded } from '@/components/ui/loaded';
import { FONTS } from '@/constants/theme';

export const WORD_FONTS = { [FONTS.hebrew]: Cardo_400Regular, [FONTS.greek]: NotoSerif_400Regular };

export const WORD_FONTS_QUERY = queryOptions({
  queryKey: ['word-fonts'],
  gcTime: Infinity,
  async queryFn() {
    await loadAsync(WORD_FONTS);
    return true;
  },
});

/** Loads the Hebrew and Greek faces, which nothing but word study needs. */
export function WithWordFonts({ children }: { children: ReactNode }): ReactElement {
  const query = useQuery(WORD_FONTS_QUERY);
  return <Loaded query={query}>{() => children}</Loaded>;
}
