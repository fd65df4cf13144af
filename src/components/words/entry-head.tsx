import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { CONTROL_TEXT_SCALE, FONTS } from '@/constants/theme';
import { t } from '@/locales';
import type { StrongsId, WordEntry } from '@/types/words';

import { DefinitionText } from './definition-text';
import { OriginalWord } from './original-word';

/** What Strong's dictionary says of a word. */
export function EntryHead({
  entry,
  onOpen,
}: {
  entry: WordEntry;
  onOpen: (id: StrongsId) => void;
}): ReactElement {
  return (
    <>
      <Row wraps>
        <View style={layout.shrink}>
          <Text variant="bookTitle" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.latin}>
            {entry.transliteration}
          </Text>
          <Text
            variant="detail"
            tone="quiet"
            style={
              styles.latin
            }>{`${entry.pronunciation} · ${t(`words.languages.${entry.language}`)}`}</Text>
        </View>
        <OriginalWord word={entry} size={32} />
      </Row>
      <SectionLabel>{t('words.definition')}</SectionLabel>
      <DefinitionText parts={entry.definition} onOpen={onOpen} />
      <SectionLabel>{t('words.kjvUsage')}</SectionLabel>
      <DefinitionText parts={entry.kjvUsage} onOpen={onOpen} />
    </>
  );
}

const styles = StyleSheet.create({
  latin: { fontFamily: FONTS.greek },
});
