import { openOnce } from '@/db/open-once';
import { adjacentChapter, chapterIndex } from '@/domain/chapters';
import { type Phrase, chapterPhrases } from '@/domain/spoken-text';
import type { Bible } from '@/features/bible';
import { logError } from '@/log';
import type { ChapterRef, ReadingPosition, TranslationId } from '@/types/bible';

/** A phrase whose chapter may still be loading. There is none beyond the end of the Bible. */
export type PendingPhrase = Promise<Phrase | undefined>;

/** The whole Bible as one run of phrases. */
export type Script = {
  /** The start of a verse or, if it is missing or has no words, of the next. */
  startOf(position: ReadingPosition): PendingPhrase;
  nextPhrase(from: Phrase): PendingPhrase;
  nextVerse(from: Phrase): PendingPhrase;
  previousVerse(from: Phrase): PendingPhrase;
  /** Holds a chapter and its two neighbours in memory, and forgets the rest. */
  loadAround(position: ReadingPosition): void;
};

function keyOf(translationId: TranslationId, chapter: ChapterRef): string {
  return `${translationId} ${chapterIndex(chapter)}`;
}

export function createScript(bible: Bible): Script {
  const loaders = new Map<string, () => Promise<Phrase[]>>();

  function load(translationId: TranslationId, chapter: ChapterRef): Promise<Phrase[]> {
    const key = keyOf(translationId, chapter);
    const loader =
      loaders.get(key) ??
      openOnce(() => bible.loadChapter(translationId, chapter).then(chapterPhrases));
    loaders.set(key, loader);
    return loader();
  }

  async function startOfNextChapter(from: ReadingPosition): PendingPhrase {
    const chapter = adjacentChapter(from, 1);
    return chapter && (await load(from.translationId, chapter))[0];
  }

  async function endOfPreviousChapter(from: ReadingPosition): PendingPhrase {
    const chapter = adjacentChapter(from, -1);
    return chapter && (await load(from.translationId, chapter)).at(-1);
  }

  async function startOf(wanted: ReadingPosition): PendingPhrase {
    const phrases = await load(wanted.translationId, wanted);
    const found = phrases.find(({ position }) => position.verse >= wanted.verse);
    return found ?? startOfNextChapter(wanted);
  }

  return {
    startOf,
    async nextPhrase({ position, index }) {
      const phrases = await load(position.translationId, position);
      return phrases[index + 1] ?? startOfNextChapter(position);
    },
    nextVerse: ({ position }) => startOf({ ...position, verse: position.verse + 1 }),
    async previousVerse({ position }) {
      const phrases = await load(position.translationId, position);
      const earlier =
        phrases.findLast((phrase) => phrase.position.verse < position.verse) ??
        (await endOfPreviousChapter(position));
      return startOf(earlier?.position ?? position);
    },
    loadAround({ translationId, ...here }) {
      const chapters = [here, adjacentChapter(here, 1), adjacentChapter(here, -1)].filter(
        (chapter) => chapter !== undefined,
      );
      const keys = chapters.map((chapter) => keyOf(translationId, chapter));
      for (const key of loaders.keys()) if (!keys.includes(key)) loaders.delete(key);
      // A chapter that fails now is tried again, and reported, when reading reaches it.
      for (const chapter of chapters) load(translationId, chapter).catch(logError);
    },
  };
}
