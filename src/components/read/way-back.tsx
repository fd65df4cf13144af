import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { verseLabel } from '@/domain/reference-labels';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

/** After a jump, one tap or Android's Back returns to where the reader was. */
export function WayBack(): ReactElement | null {
  const { reading } = useFeatures();
  const { accent } = usePalette();
  const navigation = useNavigation();
  const jump = useStore(reading.store, ({ trail }) => trail.at(-1));

  function goBack(): void {
    reading.goBack();
    if (jump?.origin?.route) navigation.navigate(...jump.origin.route);
  }

  useAndroidBack(useIsFocused() && jump ? goBack : undefined);
  const translationId = useTranslationId();
  if (!jump) return null;

  const { from, origin } = jump;
  const wording =
    origin || from.translationId === translationId ? 'read.backTo' : 'read.backToOther';
  const label = t(wording, {
    place: origin?.label ?? verseLabel(from),
    translationId: from.translationId,
  });
  return (
    <Row gap={0} style={[styles.pill, { backgroundColor: accent }]}>
      <Touchable label={label} onPress={goBack} style={styles.back}>
        <Icon name="arrow-undo" size={16} tone="onAccent" />
        <Text
          variant="label"
          tone="onAccent"
          maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
          style={layout.shrink}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        tone="onAccent"
        label={t('read.stayHere')}
        onPress={reading.forgetTrail}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    maxWidth: '92%',
    borderRadius: 22,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  },
  back: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8, paddingLeft: 16 },
});
