import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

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
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';
import type { StrongsId } from '@/types/words';

import { EntryView } from './entry-view';
import { WithWordFonts } from './with-word-fonts';

type Props = { strongsIds: StrongsId[]; onClose: () => void };

/** The entries behind one phrase. Following a link in a definition leaves a way back. */
export function WordSheet({ strongsIds, onClose }: Props): ReactElement {
  const { words } = useFeatures();
  const jumpToRead = useJumpToRead();
  const [path, setPath] = useState([strongsIds[0]]);
  const id = path[path.length - 1];
  const hasFollowedLink = path.length > 1;
  const query = useQuery({ queryKey: ['word', id], queryFn: () => words.loadEntry(id) });

  function openVerse(verse: VerseRef): void {
    onClose();
    jumpToRead(passageOf(verse), { translationId: 'KJV' });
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
                <EntryView
                  key={entry.id}
                  entry={entry}
                  onOpen={(next) => setPath([...path, next])}
                  onVerse={openVerse}
                />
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
