import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { UnlockGate } from '@/components/unlock-gate';
import { coversVerse } from '@/domain/passages';
import { chapterLabel } from '@/domain/reference-labels';
import { verseIn } from '@/domain/verse-numbering';
import { useCommentary } from '@/hooks/use-commentary';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useOpeningOffset } from '@/hooks/use-opening-offset';
import { t } from '@/locales';
import type { Passage, VerseRef } from '@/types/bible';
import type { CommentarySection } from '@/types/study';

import { CommentarySectionView } from './commentary-section-view';

type SectionsProps = {
  sections: CommentarySection[];
  verse: number;
  onPassage: (passage: Passage) => void;
};

function SectionsFromVerse({ sections, verse, onPassage }: SectionsProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const openHere = useOpeningOffset(scroller);

  return (
    <ScrollView ref={scroller}>
      {sections.map((section) => (
        <CommentarySectionView
          key={section.verseStart}
          section={section}
          onPassage={onPassage}
          onLayout={coversVerse(section, verse) ? openHere : undefined}
        />
      ))}
    </ScrollView>
  );
}

export function CommentarySheet({
  at,
  onClose,
}: {
  at: VerseRef;
  onClose: () => void;
}): ReactElement {
  const place = verseIn('KJV', at);
  const query = useCommentary(place);
  const jumpToRead = useJumpToRead();

  function openPassage(passage: Passage): void {
    onClose();
    jumpToRead(passage);
  }

  return (
    <Sheet isTall title={t('commentary.on', { subject: chapterLabel(place) })} onClose={onClose}>
      <UnlockGate isInset>
        <Loaded query={query}>
          {(sections) => (
            <SectionsFromVerse sections={sections} verse={place.verse} onPassage={openPassage} />
          )}
        </Loaded>
      </UnlockGate>
    </Sheet>
  );
}
