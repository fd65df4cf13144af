import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONTS, SIZES } from '@/constants/theme';
import { TRANSLATIONS } from '@/constants/translations';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageOf } from '@/domain/passages';
import { selectionOf } from '@/domain/selection';
import { useSetting } from '@/hooks/use-setting';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

import { ChapterTitle } from './chapter-title';

const NARROWEST_ROOMY_WIDTH = 360;

/** Drawn as what it turns on: a word with its number under it. */
function StrongsSwitch(): ReactElement {
  const { settings } = useFeatures();
  const isOn = useSetting('showStrongs');
  const { accentTint } = usePalette();
  const tone = isOn ? 'accent' : 'text';
  return (
    <Touchable
      role="switch"
      label={t('read.strongs')}
      aria-checked={isOn}
      onPress={() => settings.setState({ showStrongs: !isOn })}>
      <View style={[styles.strongs, isOn && { backgroundColor: accentTint }]}>
        <Text tone={tone} allowFontScaling={false} style={styles.sampleWord}>
          {t('read.sampleWord')}
        </Text>
        <Text tone={tone} allowFontScaling={false} style={styles.sampleNumber}>
          {t('read.sampleNumber')}
        </Text>
      </View>
    </Touchable>
  );
}

/** Away from the spoken verse it offers to read from here. The player can still pause. */
function ListenButton(): ReactElement {
  const { speech, reading, listening } = useFeatures();
  const isPlaying = useStore(speech.store, ({ status }) => status === 'playing');
  const isFollowing = useStore(reading.store, ({ isFollowingSpeech }) => isFollowingSpeech);
  return isPlaying && isFollowing ? (
    <IconButton icon="pause-outline" label={t('read.pauseReading')} onPress={speech.pause} />
  ) : (
    <IconButton icon="play-outline" label={t('read.readAloud')} onPress={() => listening.start()} />
  );
}

export function ReadToolbar(): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const translation = TRANSLATIONS[useTranslationId()];
  const isNarrow = useWindowDimensions().width < NARROWEST_ROOMY_WIDTH;

  function openCommentary(): void {
    const { position, sheet } = reading.store.getState();
    const passage = selectionOf(sheet) ?? passageOf(position);
    reading.showSheet({ kind: 'study', tab: 'commentary', passage });
  }

  return (
    <Row
      gap={0}
      style={[styles.toolbar, isNarrow && styles.narrow, { borderColor: usePalette().line }]}>
      <Row gap={isNarrow ? 5 : 8} style={layout.fill}>
        <ChapterTitle isNarrow={isNarrow} />
        <Chip
          text={translation.id}
          label={t('read.chooseTranslation', translation)}
          onPress={() => reading.showSheet({ kind: 'translation' })}
        />
      </Row>
      {translation.hasStrongs && <StrongsSwitch />}
      <ListenButton />
      <IconButton icon="reader-outline" label={t('commentary.title')} onPress={openCommentary} />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: SIZES.toolbar,
    paddingLeft: SIZES.padding,
    paddingRight: 4,
    borderBottomWidth: 1,
  },
  narrow: { paddingLeft: 12, paddingRight: 0 },
  strongs: { alignItems: 'center', marginHorizontal: 3, paddingVertical: 3, borderRadius: 8 },
  sampleWord: { fontFamily: FONTS.book, fontSize: 13, lineHeight: 16 },
  sampleNumber: { fontFamily: FONTS.controlStrong, fontSize: 10, lineHeight: 12 },
});
