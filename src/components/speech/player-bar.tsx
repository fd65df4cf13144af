import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Chip } from '@/components/ui/chip';
import { FittedLabel } from '@/components/ui/fitted-label';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPEECH_RATES } from '@/constants/settings';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { verseLabel } from '@/domain/reference-labels';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';

export function PlayerBar(): ReactElement | null {
  const { speech, listening, settings } = useFeatures();
  const { status, position, problem } = useStore(speech.store);
  const rate = useSetting('speechRate');
  const navigation = useNavigation();
  const { ground, line } = usePalette();
  const [titleWidth, measure] = useMeasuredWidth(Infinity);
  if (!position) return null;

  const place = verseLabel(position);
  const nextRate = SPEECH_RATES[(SPEECH_RATES.indexOf(rate) + 1) % SPEECH_RATES.length];
  const action = status === 'playing' ? 'pause' : 'play';

  function showSpokenVerse(): void {
    listening.rejoin();
    navigation.navigate('Tabs', { screen: 'Read' });
  }

  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: ground, borderColor: line }]}>
      {problem && (
        <AnnouncedText variant="detail" tone="danger" style={[layout.column, styles.problem]}>
          {t(`speech.problems.${problem}`)}
        </AnnouncedText>
      )}
      <Row gap={0} style={layout.column}>
        <Touchable
          label={t('speech.show', { place })}
          onPress={showSpokenVerse}
          onLayout={measure}
          style={styles.title}>
          <FittedLabel text={place} variant="label" width={titleWidth} />
        </Touchable>
        <Chip
          text={t('speech.rate', { rate })}
          label={t('speech.changeRate', { rate })}
          onPress={() => settings.setState({ speechRate: nextRate })}
        />
        <IconButton icon="play-skip-back" label={t('speech.previous')} onPress={speech.previous} />
        <IconButton
          icon={action}
          tone="onAccent"
          fill="accent"
          label={t(`speech.${action}`)}
          onPress={action === 'pause' ? speech.pause : speech.resume}
        />
        <IconButton icon="play-skip-forward" label={t('speech.next')} onPress={speech.next} />
        <IconButton icon="close" tone="quiet" label={t('speech.stop')} onPress={speech.stop} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 10, paddingLeft: SIZES.padding, paddingRight: 4, borderTopWidth: 1 },
  title: { flex: 1, marginRight: 4 },
  problem: { paddingBottom: 6, paddingRight: 12 },
});
