import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { verseNotes } from '@/domain/verse-notes';
import { t } from '@/locales';
import type { Verse } from '@/types/bible';

/** The footnotes on some verses, with their terms explained. Most verses have none. */
export function TranslatorsNotes({ verses }: { verses: Verse[] }): ReactElement | null {
  const { footnotes, terms } = verseNotes(verses);
  if (footnotes.length === 0 && terms.length === 0) return null;
  return (
    <View style={styles.notes}>
      <SectionLabel>{t('footnotes.title')}</SectionLabel>
      {footnotes.map(({ verse, after, text }, index) => (
        <Text key={index} variant="detail">
          <Text variant="detail" style={styles.lead}>
            {verses.length > 1 && `${verse} `}
            {after && `…${after}: `}
          </Text>
          {text}
        </Text>
      ))}
      {terms.map((term) => (
        <Text key={term} variant="detail" tone="quiet">
          {t(`footnotes.terms.${term}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6 },
  lead: { fontFamily: FONTS.controlStrong },
});
