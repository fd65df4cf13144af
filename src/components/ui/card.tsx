import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { card, line } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: line }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SIZES.padding, gap: 8, borderRadius: SIZES.cardRadius, borderWidth: 1 },
});
