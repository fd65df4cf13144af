import { selectSummaries } from '@/db/dictionary';
import { selectVerseUses } from '@/db/word-uses';
import { isSameVerse, versesIn } from '@/domain/verse-numbering';
import { RIDERS, toTags } from '@/domain/words/tags';
import type { Bible } from '@/features/bible';
import type { Passage } from '@/types/bible';
import type { Database } from '@/types/database';
import type { PassageWord } from '@/types/words';

export async function loadPassageWords(
  db: Database,
  bible: Bible,
  passage: Passage,
): Promise<PassageWord[]> {
  const refs = versesIn('KJV', passage);
  const [verses, texts] = await Promise.all([
    selectVerseUses(db, refs),
    bible.loadVerses('KJV', refs),
  ]);
  const tagged = verses.flatMap(({ ref, uses }) => {
    const { text } = texts.find((verse) => isSameVerse(verse, ref))!;
    return toTags(uses).flatMap(({ start, end, strongsIds }) =>
      strongsIds
        .filter((id, index) => index === 0 || !RIDERS.includes(id))
        .map((id) => ({ ref, id, phrase: text.slice(start, end).trim() })),
    );
  });
  const summaries = await selectSummaries(
    db,
    tagged.map(({ id }) => id),
  );
  const words = new Map(summaries.map((word) => [word.id, word]));
  return tagged.map(({ ref, id, phrase }) => ({ ...ref, phrase, word: words.get(id)! }));
}
