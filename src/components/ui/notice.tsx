import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title?: string; message: string; children?: ReactNode };

/** Fills the space of something that is empty, has failed or needs explaining first. */
export function Notice({ icon, title, message, children }: Props): ReactElement {
  const { accentTint } = usePalette();
  return (
    <ScrollView
      contentContainerStyle={styles.notice}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}>
      <View style={[styles.disc, { backgroundColor: accentTint }]}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      {title ? (
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
      ) : null}
      <Text tone="quiet" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 28 },
  disc: { width: 68, height: 68, borderRadius: 34, alignItems: 'center', justifyContent: 'center' },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, marginTop: 8, gap: 10 },
});
