import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { UnlockGate } from '@/components/unlock-gate';
import { useFeatures } from '@/contexts/features-context';
import { passageOf } from '@/domain/passages';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { Remembering, useMemory } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';
import type { Origin } from '@/types/reading';
import type { StrongsId, WordView } from '@/types/words';

import { EntryView } from './entry-view';
import { WithWordFonts } from './with-word-fonts';

type Props = {
  word: WordView;
  /** The sheet or screen that reopens it as it was left, after a jump to one of its verses. */
  wayBack: (left: WordView) => Omit<Origin, 'label'>;
  onChange: (word: WordView) => void;
  onClose: () => void;
};

/** The entries behind one phrase. Following a link in a definition leaves a way back. */
export function WordSheet({ word, wayBack, onChange, onClose }: Props): ReactElement {
  const { strongsIds } = word;
  const path = word.path ?? [strongsIds[0]];
  const { words } = useFeatures();
  const jumpToRead = useJumpToRead();
  const memory = useMemory(strongsIds, word.memory);
  const id = path[path.length - 1];
  const hasFollowedLink = path.length > 1;
  const query = useQuery({ queryKey: ['word', id], queryFn: () => words.loadEntry(id) });

  const setPath = (next: StrongsId[]): void => onChange({ ...word, path: next });

  function openVerse(verse: VerseRef): void {
    const label = t('words.studyOf', { id });
    const origin = { label, ...wayBack({ ...word, memory: memory.save() }) };
    jumpToRead(passageOf(verse), { translationId: 'KJV', origin });
  }

  return (
    <Sheet
      isTall
      title={t('words.title')}
      onBack={hasFollowedLink ? () => setPath(path.slice(0, -1)) : undefined}
      onClose={onClose}>
      <UnlockGate isInset>
        <Row wraps style={layout.gutters}>
          {hasFollowedLink || strongsIds.length === 1 ? (
            <Badge text={id} />
          ) : (
            strongsIds.map((other) => (
              <Chip
                key={other}
                label={other}
                isChosen={other === id}
                onPress={() => setPath([other])}
              />
            ))
          )}
        </Row>
        <WithWordFonts>
          <Loaded query={query}>
            {(entry) =>
              entry && !entry.isUnused ? (
                <Remembering memory={memory}>
                  <EntryView
                    key={entry.id}
                    entry={entry}
                    onOpen={(next) => setPath([...path, next])}
                    onVerse={openVerse}
                  />
                </Remembering>
              ) : (
                <Notice icon="language" message={t(entry ? 'words.unused' : 'dictionary.none')} />
              )
            }
          </Loaded>
        </WithWordFonts>
      </UnlockGate>
    </Sheet>
  );
}
