import { CHAPTERS } from '@/domain/chapters';

import { readTaggedTexts } from '../../../../scripts/content/words/phrases';
import { bible, textAt, words } from './open-words';

async function taggedPhrases(book, chapter, verse) {
  const { verses } = await bible.loadChapter('KJV', { book, chapter });
  const text = verse === 0 ? verses[0].layout.heading.text : verses[verse - 1].text;
  const tags = await words.loadTags({ book, chapter });
  return tags[verse].map((tag) => [textAt(text, tag), ...tag.strongsIds]);
}

test('"God" in Genesis 1:1 is H430', async () => {
  expect(await taggedPhrases(1, 1, 1)).toContainEqual(['God', 'H430']);
});

test('"created" offers the verb before the object marker', async () => {
  expect(await taggedPhrases(1, 1, 1)).toContainEqual(['created', 'H1254', 'H853']);
});

test('"God" in John 3:16 offers the noun before the article', async () => {
  expect(await taggedPhrases(43, 3, 16)).toContainEqual(['God', 'G2316', 'G3588']);
});

test('"cannot" offers the verb before the negative', async () => {
  expect(await taggedPhrases(43, 3, 3)).toContainEqual(['he cannot', 'G1410', 'G3756']);
});

test('a word that the translators supplied has no tag', async () => {
  const phrases = await taggedPhrases(19, 23, 1);
  expect(phrases.map(([phrase]) => phrase)).toEqual([
    'The LORD',
    'my shepherd',
    'I shall not want',
  ]);
});

test("a psalm's title is tagged as verse 0", async () => {
  expect(await taggedPhrases(19, 23, 0)).toEqual([
    ['A Psalm', 'H4210'],
    ['of David', 'H1732'],
  ]);
});

test('every tag of the source comes back in its place', async () => {
  const written = (tags) =>
    tags.map(({ start, end, strongsIds }) => [start, end, strongsIds.toSorted()]).join(' ');
  const chapters = await Promise.all(CHAPTERS.map((chapter) => words.loadTags(chapter)));
  expect(chapters.flatMap(Object.values).map(written)).toEqual(
    readTaggedTexts().map(({ tags }) => written(tags)),
  );
});
