import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { FittedLabel } from '@/components/ui/fitted-label';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { TRANSLATIONS } from '@/constants/translations';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { adjacentChapter } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { useSetting } from '@/hooks/use-setting';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

type Props = { onTranslation: () => void; onListen: () => void; onCommentary: () => void };

const GAP = 6;
const CHEVRON_WIDTH = 18;
/** With less room than this, the title goes without its chevron. */
const ROOMY_WIDTH = 110;

function ChapterTitle({ width }: { width: number }): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const title = useStore(reading.store, ({ position }) => chapterLabel(position));

  const isRoomy = width >= ROOMY_WIDTH;

  function turn(step: 1 | -1): void {
    const chapter = adjacentChapter(reading.store.getState().position, step);
    if (chapter) reading.open({ ...chapter, verse: 1 });
  }

  return (
    <Touchable
      label={t('read.chooseChapter', { chapter: title })}
      accessibilityActions={[
        { name: 'next', label: t('read.nextChapter') },
        { name: 'previous', label: t('read.previousChapter') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => turn(nativeEvent.actionName === 'next' ? 1 : -1)}
      onPress={() => navigation.navigate('Picker')}
      style={layout.shrink}>
      <Row gap={2}>
        <FittedLabel
          text={title}
          variant="heading"
          width={isRoomy ? width - CHEVRON_WIDTH : width}
        />
        {isRoomy && <Icon name="chevron-down" size={16} />}
      </Row>
    </Touchable>
  );
}

export function ReadToolbar({ onTranslation, onListen, onCommentary }: Props): ReactElement {
  const { settings, speech, reading } = useFeatures();
  const navigation = useNavigation();
  const translation = TRANSLATIONS[useTranslationId()];
  const showStrongs = useSetting('showStrongs');
  const [width, measure] = useMeasuredWidth(Infinity);
  const [chipWidth, measureChip] = useMeasuredWidth(0);
  const isPlaying = useStore(speech.store, ({ status }) => status === 'playing');
  // Away from the spoken verse, the button offers to read from here. The player can still pause.
  const isFollowing = useStore(reading.store, ({ isFollowingSpeech }) => isFollowingSpeech);
  return (
    <Row gap={0} style={[styles.toolbar, { borderColor: usePalette().line }]}>
      <Row gap={GAP} style={layout.fill} onLayout={measure}>
        <ChapterTitle width={width - GAP - chipWidth} />
        <Chip
          text={translation.id}
          label={t('read.chooseTranslation', translation)}
          onPress={onTranslation}
          onLayout={measureChip}
        />
      </Row>
      {translation.hasStrongs && (
        <IconButton
          icon="language"
          label={t('read.strongs')}
          role="switch"
          aria-checked={showStrongs}
          tone={showStrongs ? 'accent' : 'text'}
          fill={showStrongs ? 'accentTint' : undefined}
          onPress={() => settings.setState({ showStrongs: !showStrongs })}
        />
      )}
      {isPlaying && isFollowing ? (
        <IconButton icon="pause-outline" label={t('read.pauseReading')} onPress={speech.pause} />
      ) : (
        <IconButton icon="play-outline" label={t('read.readAloud')} onPress={onListen} />
      )}
      <IconButton icon="reader-outline" label={t('commentary.title')} onPress={onCommentary} />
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
    borderBottomWidth: 1,
  },
});
