import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ColourChoices } from '@/components/notes/colour-choices';
import { reportUnsavedChange } from '@/components/notes/notes-failure';
import { usePrefetchStudy } from '@/components/study/study-queries';
import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { ShortSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { printedPassage } from '@/domain/mark-verses';
import { passageText } from '@/domain/passage-text';
import { versesInPassage } from '@/domain/passages';
import { passageLabel } from '@/domain/reference-labels';
import { verseNotes } from '@/domain/verse-notes';
import { useChapter } from '@/hooks/use-chapter';
import { useChapterMarks } from '@/hooks/use-chapter-marks';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import { logError } from '@/log';
import type { Chapter, Passage, Verse } from '@/types/bible';
import type { Note } from '@/types/notes';
import type { StudyTab } from '@/types/reading';

import { TranslatorsNotes } from './translators-notes';

type Props = { passage: Passage; onCover: (height: number) => void };
type ActionProps = { label: string; icon?: IconName; onPress: () => void; children?: ReactNode };

/** Aleph and alpha, after a mark that keeps them in that order. */
const FIRST_LETTERS = '\u200eאα';

function Action({ label, icon, onPress, children }: ActionProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      {icon ? <Icon name={icon} tone="accent" /> : children}
      <Text variant="tag" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function StudyActions({ passage }: { passage: Passage }): ReactElement {
  const { reading } = useFeatures();
  const open = (tab: StudyTab): Pick<ActionProps, 'label' | 'onPress'> => ({
    label: t(`study.tabs.${tab}`),
    onPress: () => reading.showSheet({ kind: 'study', passage, tab }),
  });
  return (
    <Row wraps gap={0} style={[styles.study, { borderColor: usePalette().line }]}>
      <Action icon="reader-outline" {...open('commentary')} />
      <Action icon="layers-outline" {...open('compare')} />
      <Action icon="link-outline" {...open('related')} />
      <Action {...open('words')}>
        <Text tone="accent" allowFontScaling={false} style={styles.letters}>
          {FIRST_LETTERS}
        </Text>
      </Action>
    </Row>
  );
}

/** One verse's footnotes show at once. Those of several wait to be asked for, to keep the sheet short. */
function Footnotes({ verses }: { verses: Verse[] }): ReactElement {
  const [isAsked, setIsAsked] = useState(false);
  const { footnotes } = verseNotes(verses);
  if (isAsked || verses.length === 1 || footnotes.length === 0)
    return <TranslatorsNotes verses={verses} />;
  return <ListRow leadsOn label={t('footnotes.title')} onPress={() => setIsAsked(true)} />;
}

function PassageActions({ chapter, passage, onCover }: Props & { chapter: Chapter }): ReactElement {
  const { notes, reading, shareText } = useFeatures();
  const navigation = useNavigation();
  const { colourOf, notesOn } = useChapterMarks(chapter);
  const prefetchStudy = usePrefetchStudy(passage);

  const label = passageLabel(passage);
  const marked = { ...passage, translationId: chapter.translationId };
  const verses = versesInPassage(chapter.verses, passage);
  const colours = [...new Set(verses.map(({ verse }) => colourOf(verse)))];
  const ownNotes = [...new Set(verses.flatMap(({ verse }) => notesOn(verse)))];

  function closeAndSave(change: Promise<unknown>): void {
    reading.closeSheet();
    change.catch(reportUnsavedChange);
  }

  function write(note?: Note): void {
    reading.closeSheet();
    navigation.navigate('NoteEditor', note ?? marked);
  }

  async function copy(): Promise<void> {
    reading.closeSheet();
    const isCopied = await setStringAsync(passageText(chapter, passage));
    showToast(t(isCopied ? 'read.copied' : 'read.notCopied', { passage: label }));
  }

  function share(): void {
    reading.closeSheet();
    shareText(passageText(chapter, passage)).catch((error) => {
      logError(error);
      showToast(t('read.notShared', { passage: label }));
    });
  }

  return (
    <ShortSheet
      title={label}
      action={
        colours.some(Boolean) && (
          <Chip
            label={t('notes.removeHighlight')}
            onPress={() => closeAndSave(notes.removeHighlight(marked))}
          />
        )
      }
      onRise={prefetchStudy}
      onCover={onCover}
      onClose={reading.closeSheet}>
      <Row wraps gap={0} style={styles.marking}>
        <ColourChoices
          size={34}
          chosen={colours.length === 1 ? colours[0] : undefined}
          onChoose={(colour) => closeAndSave(notes.setHighlight(marked, colour))}
        />
        <Row gap={0} style={styles.sending}>
          <Action icon="create-outline" label={t('notes.add')} onPress={() => write()} />
          <Action icon="copy-outline" label={t('read.copy')} onPress={copy} />
          <Action icon="share-outline" label={t('read.share')} onPress={share} />
        </Row>
      </Row>
      <StudyActions passage={passage} />
      {ownNotes.map((note) => (
        <ListRow
          key={note.id}
          leadsOn
          icon="document-text"
          label={note.text}
          detail={t('notes.noteOn', {
            passage: passageLabel(printedPassage(chapter.translationId, note)),
          })}
          onPress={() => write(note)}
        />
      ))}
      <Footnotes verses={verses} />
    </ShortSheet>
  );
}

/** What can be done with the selection. Its chapter is on the page, so the text is at hand. */
export function VerseSheet(props: Props): ReactElement | null {
  const { data: chapter } = useChapter(useTranslationId(), props.passage);
  return chapter ? <PassageActions chapter={chapter} {...props} /> : null;
}

const styles = StyleSheet.create({
  marking: { justifyContent: 'center', marginLeft: -5, paddingBottom: 6 },
  sending: { flexGrow: 1 },
  study: { paddingVertical: 6, borderTopWidth: 1 },
  action: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: 5 },
  actionLabel: { fontSize: 12, lineHeight: 16 },
  letters: { fontSize: 20, lineHeight: 24 },
});
