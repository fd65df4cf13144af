import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { HIGHLIGHT_COLOURS } from '@/constants/notes';
import { SIZES, SWATCHES } from '@/constants/theme';
import type { MarkFilter } from '@/features/notes';
import { t } from '@/locales';

const KINDS = [undefined, 'note', 'highlight'] as const;

type Props = { filter: MarkFilter; onChange: (filter: MarkFilter) => void };

export function MarkFilters({ filter, onChange }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {KINDS.map((kind) => (
        <Chip
          key={kind ?? 'all'}
          label={kind ? t(`notes.kinds.${kind}`) : t('common.all')}
          isChosen={kind === filter.kind && !filter.colour}
          onPress={() => onChange({ kind })}
        />
      ))}
      {HIGHLIGHT_COLOURS.map((colour) => (
        <Chip
          key={colour}
          dot={SWATCHES[colour]}
          text={t(`notes.colourFilters.${colour}`)}
          label={t('notes.onlyColour', { colour: t(`notes.colours.${colour}`) })}
          isChosen={colour === filter.colour}
          onPress={() => onChange({ colour })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 5, paddingHorizontal: SIZES.padding, paddingBottom: 4 },
});
