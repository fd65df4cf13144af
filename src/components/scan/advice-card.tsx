import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

type Props = { title: string; message?: string; children: ReactNode };

/** Stands where the match would, to say why there is none and what to do. */
export function AdviceCard({ title, message, children }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={layout.shrink}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.advice}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {message && (
          <Text variant="detail" tone="quiet">
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  advice: { gap: 10 },
});
