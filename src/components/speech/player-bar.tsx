import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPEECH_RATES } from '@/constants/settings';
import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { verseLabel } from '@/domain/reference-labels';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';

import { SleepTimerButton } from './sleep-timer-button';

export function PlayerBar(): ReactElement | null {
  const { speech, listening, settings } = useFeatures();
  const status = useStore(speech.store, (state) => state.status);
  const position = useStore(speech.store, (state) => state.position);
  const problem = useStore(speech.store, (state) => state.problem);
  const rate = useSetting('speechRate');
  const navigation = useNavigation();
  const { ground, line } = usePalette();
  if (!position) return null;

  const verse = verseLabel(position);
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
      <Row gap={4} style={layout.column}>
        <Touchable
          label={t('speech.show', { verse })}
          onPress={showSpokenVerse}
          style={styles.title}>
          <Text
            variant="strong"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
            {verse}
          </Text>
        </Touchable>
        <SleepTimerButton />
      </Row>
      <Row gap={12} style={layout.column}>
        <View style={[layout.fill, styles.speed]}>
          <Chip
            repeats
            text={t('speech.rate', { rate })}
            label={t('speech.changeRate', { rate })}
            onPress={() => settings.setState({ speechRate: nextRate })}
          />
        </View>
        <IconButton
          repeats
          icon="play-skip-back"
          label={t('speech.previous')}
          onPress={speech.previous}
        />
        <IconButton
          icon={action}
          tone="onAccent"
          fill="accent"
          label={t(`speech.${action}`)}
          onPress={action === 'pause' ? speech.pause : speech.resume}
        />
        <IconButton
          repeats
          icon="play-skip-forward"
          label={t('speech.next')}
          onPress={speech.next}
        />
        <View style={[layout.fill, styles.close]}>
          <IconButton icon="close" tone="quiet" label={t('speech.stop')} onPress={speech.stop} />
        </View>
      </Row>
    </View>
  );
}

const INSET = SIZES.padding - 6;

const styles = StyleSheet.create({
  bar: { paddingBottom: 8, paddingHorizontal: 6, borderTopWidth: 1 },
  title: { flex: 1, paddingLeft: INSET },
  speed: { alignItems: 'flex-start', left: INSET },
  close: { alignItems: 'flex-end' },
  problem: { paddingTop: 10, paddingHorizontal: INSET },
});
