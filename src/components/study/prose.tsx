import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { singleTap } from '@/components/ui/tap-shield';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { type ProseRun, citedPassage, paragraphsOf, prosePieces } from '@/domain/prose';
import type { BookType } from '@/hooks/use-book-type';
import { useRemembered } from '@/hooks/use-remembered';
import { useTranslationId } from '@/hooks/use-translation-id';
import type { Passage, TranslationId } from '@/types/bible';

import { CitedVerses } from './cited-verses';

type Props = {
  body: string;
  type: BookType;
  /** What references are shown in, if not the translation being read. */
  translationId?: TranslationId;
  /** Open was tapped on a reference's verses. */
  onPassage: (passage: Passage) => void;
};

function Paragraph({ body, type, translationId, onPassage }: Props): ReactElement[] {
  const { accent, accentTint } = usePalette();
  const beingRead = useTranslationId();
  const [shown, setShown] = useRemembered<string[]>(`references in ${body}`, []);
  const [lastTapped, setLastTapped] = useState<string>();

  function toggle(reference: string): void {
    const others = shown.filter((other) => other !== reference);
    setShown(shown.includes(reference) ? others : [...others, reference]);
    setLastTapped(reference);
  }

  function drawRun({ text, isItalic, citation }: ProseRun, index: number): ReactElement {
    return citation ? (
      <Text
        key={index}
        role="link"
        suppressHighlighting
        style={[
          { color: accent },
          shown.includes(text) ? { backgroundColor: accentTint } : styles.link,
        ]}
        onPress={singleTap(() => toggle(text))}>
        {text}
      </Text>
    ) : (
      <Text key={index} style={isItalic && styles.italic}>
        {text}
      </Text>
    );
  }

  return prosePieces(body, shown).map(({ runs, cited }, index) => (
    <Fragment key={index}>
      <Text style={type}>{runs.map(drawRun)}</Text>
      {cited.map(({ reference, citation }) => (
        <CitedVerses
          key={reference}
          reference={reference}
          citation={citation}
          translationId={translationId ?? beingRead}
          isNew={reference === lastTapped}
          onOpen={() => onPassage(citedPassage(citation))}
          onClose={() => toggle(reference)}
        />
      ))}
    </Fragment>
  ));
}

/** The app's own writing. A tapped reference shows its verses under its sentence. */
export function Prose({ body, ...rest }: Props): ReactElement {
  return (
    <View style={{ gap: rest.type.fontSize * 0.75 }}>
      {paragraphsOf(body).map((paragraph) => (
        <Paragraph key={paragraph} body={paragraph} {...rest} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: FONTS.bookItalic },
  link: { textDecorationLine: 'underline' },
});
