import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { THEME_NAMES } from '@/constants/settings';
import { CONTROL_TEXT_SCALE, PALETTES, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette, useThemeName } from '@/contexts/theme-context';
import { t } from '@/locales';

export function ThemeChoices(): ReactElement {
  const { settings } = useFeatures();
  const chosen = useThemeName();
  const { accent, line } = usePalette();
  return (
    <Row role="radiogroup" gap={10}>
      {THEME_NAMES.map((theme) => {
        const { card, text } = PALETTES[theme];
        const label = t(`settings.themes.${theme}`);
        return (
          <Touchable
            key={theme}
            role="radio"
            label={label}
            aria-checked={theme === chosen}
            onPress={() => settings.setState({ theme })}
            style={[
              styles.swatch,
              { backgroundColor: card, borderColor: theme === chosen ? accent : line },
            ]}>
            <Text variant="bookTitle" allowFontScaling={false} style={{ color: text }}>
              {t('settings.themeSample')}
            </Text>
            <Text
              variant={theme === chosen ? 'label' : 'detail'}
              maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
              style={{ color: text }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: SIZES.cardRadius,
  },
});
