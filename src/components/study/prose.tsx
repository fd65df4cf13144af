import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { citedPassage, paragraphsOf, proseRuns } from '@/domain/prose';
import type { BookType } from '@/hooks/use-book-type';
import type { Passage } from '@/types/bible';

type Props = { body: string; type: BookType; onPassage: (passage: Passage) => void };

/** The app's own writing, with its references as links. */
export function Prose({ body, type, onPassage }: Props): ReactElement {
  const { accent } = usePalette();
  return (
    <View style={{ gap: type.fontSize * 0.75 }}>
      {paragraphsOf(body).map((paragraph) => (
        <Text key={paragraph} style={type}>
          {proseRuns(paragraph).map(({ text, isItalic, citation }, index) =>
            citation ? (
              <Text
                key={index}
                role="link"
                style={[styles.link, { color: accent }]}
                onPress={() => onPassage(citedPassage(citation))}>
                {text}
              </Text>
            ) : (
              <Text key={index} style={isItalic && styles.italic}>
                {text}
              </Text>
            ),
          )}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: FONTS.bookItalic },
  link: { textDecorationLine: 'underline' },
});
