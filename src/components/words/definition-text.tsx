import type { ReactElement } from 'react';
import { Text as NestedText, StyleSheet } from 'react-native';

import { singleTap } from '@/components/ui/tap-shield';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import type { StrongsId, TextPart } from '@/types/words';

// Android takes a line's direction from its first letter, and Hebrew would reorder what is around it.
const LEFT_TO_RIGHT = '\u200e';
const isolateHebrew = (text: string): string => `\u2067${text}\u2069`;

type Props = {
  parts: TextPart[];
  /** Without this, the text is a short preview whose numbers are not links. */
  onOpen?: (id: StrongsId) => void;
};

export function DefinitionText({ parts, onOpen }: Props): ReactElement {
  const { accent } = usePalette();
  return (
    <Text
      tone={onOpen ? 'text' : 'quiet'}
      numberOfLines={onOpen ? undefined : 2}
      style={[styles.definition, !onOpen && styles.preview]}>
      {LEFT_TO_RIGHT}
      {parts.map(({ kind, text }, index) => {
        if (kind === 'plain' || (kind === 'link' && !onOpen)) return text;
        if (kind === 'hebrew')
          return (
            <NestedText key={index} style={styles.hebrew}>
              {isolateHebrew(text)}
            </NestedText>
          );
        return (
          <NestedText
            key={index}
            role="link"
            style={[styles.link, { color: accent }]}
            onPress={singleTap(() => onOpen?.(text))}>
            {text}
          </NestedText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  definition: { fontFamily: FONTS.greek, lineHeight: 27 },
  preview: { fontSize: 14, lineHeight: 22 },
  hebrew: { fontFamily: FONTS.hebrew, fontSize: 19 },
  link: { textDecorationLine: 'underline' },
});
