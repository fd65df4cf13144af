import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { useRemembered } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { Rendering, WordEntry } from '@/types/words';

const FIRST_BARS = 3;
const MORE_BARS = 12;

type ChoiceProps = {
  label: string;
  verseCount: number;
  /** The length of its bar, from 0 to 1. */
  share?: number;
  isChosen: boolean;
  onPress: () => void;
};

function Choice({ label, verseCount, share, isChosen, onPress }: ChoiceProps): ReactElement {
  const { accent, accentTint } = usePalette();
  const verses = t('words.verseCount', { count: verseCount });
  return (
    <Touchable
      role="radio"
      label={`${label}, ${verses}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && { backgroundColor: accentTint }]}>
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        tone={isChosen ? 'accent' : 'quiet'}
      />
      <View style={layout.fill}>
        <Row>
          <Text variant="detail" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={layout.fill}>
            {label}
          </Text>
          <Text variant="detail" tone="quiet" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
            {verses}
          </Text>
        </Row>
        {share !== undefined && (
          <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: accent }]} />
        )}
      </View>
    </Touchable>
  );
}

function Remark({ children }: { children: string }): ReactElement {
  return (
    <Text variant="detail" tone="quiet">
      {children}
    </Text>
  );
}

type Props = {
  entry: WordEntry;
  chosen: Rendering | undefined;
  onChoose: (rendering: Rendering | undefined) => void;
};

/** How many verses use an entry and, where they word it differently, a filter by rendering. */
export function RenderingChart({ entry, chosen, onChoose }: Props): ReactElement {
  const { verseCount, renderings } = entry;
  const [barCount, setBarCount] = useRemembered(`${entry.id} bars`, FIRST_BARS);
  if (verseCount === null) return <Remark>{t('words.partlyTagged')}</Remark>;
  if (renderings.every((rendering) => rendering.verseCount === verseCount))
    return <Remark>{t('words.verseCount', { count: verseCount })}</Remark>;

  /** A long chart folds up again, to make room for the verses. */
  function choose(rendering: Rendering | undefined): void {
    setBarCount(FIRST_BARS);
    onChoose(rendering);
  }

  const shown = renderings.filter(({ id }, index) => index < barCount || id === chosen?.id);
  return (
    <>
      <Remark>{t('words.chooseRendering')}</Remark>
      <View role="radiogroup">
        <Choice
          label={t('words.allRenderings')}
          verseCount={verseCount}
          isChosen={!chosen}
          onPress={() => choose(undefined)}
        />
        {shown.map((rendering) => (
          <Choice
            key={rendering.id}
            label={rendering.label}
            verseCount={rendering.verseCount}
            share={rendering.verseCount / verseCount}
            isChosen={rendering.id === chosen?.id}
            onPress={() => choose(rendering)}
          />
        ))}
      </View>
      {shown.length < renderings.length && (
        <Chip
          label={t('words.moreRenderings')}
          onPress={() => setBarCount(barCount + MORE_BARS)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 8,
  },
  bar: { minWidth: 4, height: 4, marginTop: 3, borderRadius: 2 },
  more: { alignSelf: 'flex-start' },
});
