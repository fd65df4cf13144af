import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { HIGHLIGHT_COLOURS } from '@/constants/notes';
import { PALETTES, SWATCHES } from '@/constants/theme';
import { t } from '@/locales';
import type { HighlightColour } from '@/types/notes';

type Props = {
  size: number;
  chosen: HighlightColour | undefined;
  onChoose: (colour: HighlightColour) => void;
};

export function ColourChoices({ size, chosen, onChoose }: Props): ReactElement {
  return (
    <Row role="radiogroup" gap={0}>
      {HIGHLIGHT_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          label={t('notes.highlightIn', { colour: t(`notes.colours.${colour}`) })}
          aria-checked={colour === chosen}
          onPress={() => onChoose(colour)}
          style={styles.choice}>
          <View
            style={[
              styles.swatch,
              { width: size, height: size, backgroundColor: SWATCHES[colour] },
            ]}>
            {colour === chosen && (
              <Ionicons name="checkmark" size={size * 0.6} color={PALETTES.light.text} />
            )}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', padding: 4 },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
