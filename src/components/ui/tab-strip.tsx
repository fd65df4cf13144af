import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Tab> = {
  tabs: readonly Tab[];
  chosen: Tab;
  labelOf: (tab: Tab) => string;
  onChoose: (tab: Tab) => void;
};

// VoiceOver has no trait for a tab.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Four labels fit across the narrowest phone up to this size.
const TEXT_SCALE = 1.15;

/** A row of labels, with a line under the chosen one. */
export function TabStrip<Tab extends string>(props: Props<Tab>): ReactElement {
  const { tabs, chosen, labelOf, onChoose } = props;
  const { accent, line } = usePalette();
  return (
    <Row role="tablist" gap={0} style={[styles.strip, { borderColor: line }]}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role={TAB_ROLE}
          label={labelOf(tab)}
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          style={[styles.tab, tab === chosen && { borderColor: accent }]}>
          <Text
            variant="label"
            tone={tab === chosen ? 'accent' : 'quiet'}
            maxFontSizeMultiplier={TEXT_SCALE}>
            {labelOf(tab)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SIZES.padding / 2, borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
