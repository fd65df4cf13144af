import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberedVerses } from '@/components/study/numbered-verses';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { foldedOpening } from '@/domain/devotionals';
import { useExcerptType } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { VerseText } from '@/types/bible';

/** A long passage shows only its opening at first, so that the reflection starts in view. */
export function FoldedPassage({ verses }: { verses: VerseText[] }): ReactElement {
  const { ground } = usePalette();
  const type = useExcerptType();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const opening = isUnfolded ? null : foldedOpening(verses);
  const count = verses.length;
  const label = count === 2 ? t('today.unfoldBoth') : t('today.unfold', { count });

  return (
    <View style={[styles.panel, { backgroundColor: ground }]}>
      {opening ? (
        <>
          <Text style={type}>{opening}</Text>
          <Touchable label={label} onPress={() => setIsUnfolded(true)} style={styles.unfold}>
            <Text variant="label" tone="accent">
              {label}
            </Text>
          </Touchable>
        </>
      ) : (
        <NumberedVerses verses={verses} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: SIZES.cardRadius },
  unfold: { marginTop: -4, marginBottom: -12 },
});
