import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & { gap?: number; wraps?: boolean; spreads?: boolean };

/** Children side by side, centred on one line. */
export function Row({ gap = 8, wraps, spreads, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        wraps && styles.wraps,
        spreads && styles.spreads,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
});
