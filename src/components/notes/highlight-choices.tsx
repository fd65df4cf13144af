import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFeatures } from '@/contexts/features-context';
import { t } from '@/locales';
import type { HighlightColour, TranslatedPassage } from '@/types/notes';

import { ColourChoices } from './colour-choices';
import { reportUnsavedChange } from './notes-failure';

type Props = {
  passage: TranslatedPassage;
  colour: HighlightColour | undefined;
  onDone: () => void;
};

export function HighlightChoices({ passage, colour, onDone }: Props): ReactElement {
  const { notes } = useFeatures();

  function highlight(chosen: HighlightColour): void {
    notes.setHighlight(passage, chosen).catch(reportUnsavedChange);
    onDone();
  }

  return (
    <Row wraps spreads style={styles.row}>
      <Text>{t('notes.highlight')}</Text>
      <ColourChoices
        size={40}
        chosen={colour}
        labelOf={(name) => t('notes.highlightIn', { colour: t(`notes.colours.${name}`) })}
        onChoose={highlight}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8 },
});
