import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Keeps content a comfortable width on a tablet. */
  column: { width: '100%', maxWidth: SIZES.column, alignSelf: 'center' },
  gutters: { paddingHorizontal: SIZES.padding },
  belowField: { paddingTop: 12 },
  /** Scrolling content: blocks one under another. */
  stack: { padding: SIZES.padding, paddingTop: 4, gap: 12 },
});
