import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" tone="quiet" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, fontSize: 12, letterSpacing: 0.6, textTransform: 'uppercase' },
});
