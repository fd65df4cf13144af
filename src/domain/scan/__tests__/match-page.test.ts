import fc from 'fast-check';

import { BOOKS } from '@/constants/books';
import { TRANSLATION_IDS } from '@/constants/translations';
import { selectPostings } from '@/db/scan-index';

import { openNodeContent } from '../../../../scripts/node-sqlite';
import { printedLines } from '../../../../test/printed-pages';
import { recordedLines } from '../../../../test/recorded-pages';
import { chapterLabel, verseLabel } from '../../reference-labels';
import { verseExists } from '../../verse-numbering';
import { ordinalOf } from '../../verse-ordinals';
import { matchByShingles } from '../by-shingles';
import { matchPage } from '../match-page';
import { readPage } from '../page';

const lookUp = async (hashes) => selectPostings(await openNodeContent('scan'), hashes);
const match = (lines) => matchPage(lines, lookUp);

async function offerFor(lines) {
  const offer = await match(lines);
  return offer && `${verseLabel(offer)}, ${offer.confidence}`;
}

async function alternativesFor(lines) {
  const { alternatives } = await match(lines);
  return alternatives.map((ref) => `${verseLabel(ref)}, ${ref.reason}`);
}

const numbered = (...verses) =>
  verses.map((verse) => `${verse} und so weiter und so weiter und so weiter`);

describe('recorded pages', () => {
  test.each([
    ['john-3', 'John 3:1, high'],
    ['two-chapters', 'Luke 16:1, high'],
    ['two-books', 'Philemon 1:1, high'],
    ['several-psalms', 'Psalm 122:1, high'],
    ['facing-pages', 'Acts 17:1, high'],
    ['read-across', '2 Kings 4:8, high'],
    ['old-spelling', 'Hebrews 11:1, high'],
    ['glimpse', 'Jonah 2:3, high'],
    ['study-notes', 'Luke 10:30, high'],
    ['footnotes', 'Matthew 4:1, high'],
    ['parallel-psalm', 'Psalm 18:7, likely'],
    ['parallel-kings', '2 Kings 19:20, likely'],
    ['paraphrase', 'Luke 19:1, likely'],
    ['spanish', 'Romans 12:1, likely'],
    ['french', 'John 11:1, likely'],
    ['german', 'Genesis 22:3, likely'],
  ])('the %s page is offered as %s', async (name, offer) => {
    expect(await offerFor(recordedLines(name))).toBe(offer);
  });

  test.each(['ecclesiasticus', 'newsletter'])('the %s page gets no offer', async (name) => {
    expect(await offerFor(recordedLines(name))).toBeNull();
  });
});

describe('scores', () => {
  const WORDS =
    'There was a man of the Pharisees named Nicodemus a ruler of the Jews The same came to Jesus by night and said';
  const shingles = (count) =>
    WORDS.split(' ')
      .slice(4, 7 + count)
      .join(' ');

  test('a few shared words are no match', async () => {
    expect(await offerFor(['came to Jesus by night'])).toBeNull();
  });

  test('shingles alone match at a score of 6, and not at 5', () => {
    // Ten hits in all, so that only the best chapter's score can fall short.
    const lastOfJohn3 = ordinalOf({ book: 43, chapter: 3, verse: 36 });
    const scoring = (score) => {
      const hits = Array.from({ length: 10 }, (_, hash) => [
        hash,
        Uint16Array.of(hash < score ? lastOfJohn3 : lastOfJohn3 + 1),
      ]);
      return matchByShingles(readPage([]), new Map(hits));
    };
    expect(scoring(5)).toBeNull();
    expect(scoring(6)).not.toBeNull();
  });

  test('a score of 14 is likely and 15 is high', async () => {
    expect(await offerFor([shingles(14)])).toBe('John 3:1, likely');
    expect(await offerFor([shingles(15)])).toBe('John 3:1, high');
  });

  test('a running header adds five', async () => {
    expect(await offerFor(['JOHN 3', shingles(9)])).toBe('John 3:1, likely');
    expect(await offerFor(['JOHN 3', shingles(10)])).toBe('John 3:1, high');
  });

  test('the same words never count twice', async () => {
    expect(await offerFor([shingles(10), shingles(10)])).toBe('John 3:1, likely');
  });

  test('a stock phrase is no match', async () => {
    const lines = ['And the LORD spake unto Moses, saying,', 'Speak unto the children of Israel'];
    expect(await offerFor(lines)).toBeNull();
  });

  test('two unrelated passages of like weight leave no leader', async () => {
    const ruth = await printedLines('KJV', 8, 1);
    const luke = await printedLines('KJV', 42, 2);
    expect(await offerFor([...ruth.slice(0, 12), ...luke.slice(0, 12)])).toBeNull();
  });
});

describe('headers', () => {
  test('a header alone is no match', async () => {
    expect(await offerFor(['JOHN 3', '1043'])).toBeNull();
  });

  test.each([
    ['a name', ['namens Nicodemus'], 'John 3:1, likely'],
    ['a phrase', ['so loved the world'], 'John 3:1, likely'],
    ['verse numbers that fit', numbered(16, 17, 18), 'John 3:16, likely'],
  ])('a header with %s is likely', async (_, lines, offer) => {
    expect(await offerFor(['JOHN 3', ...lines])).toBe(offer);
  });

  test('verse numbers that the chapter lacks are no sign', async () => {
    expect(await offerFor(['JOHN 3', ...numbered(51, 52, 53)])).toBeNull();
  });

  test('verse numbers show that most of the page comes before the headed chapter', async () => {
    const lines = ['JOHANNES 4', ...numbered(30, 31, 32, 33, 34, 35, 36, 1, 2)];
    expect(await offerFor(lines)).toBe('John 3:30, likely');
  });

  test('strong text wins over a header with the Vulgate’s psalm number', async () => {
    const lines = ['PSALM 50', ...(await printedLines('KJV', 19, 51))];
    expect(await offerFor(lines)).toBe('Psalm 51:1, high');
  });

  test('names from the next chapter do not contradict a header', async () => {
    const names =
      'Kiriath Jearim, Baalah, Abinadab, Uzza, Ahio, Chidon, Perez Uzza, Obed-Edom'.split(', ');
    const lines = names.map((name, at) => `${at + 1} allora salirono tutti quanti verso ${name}`);
    expect(await match(['1 CRONACHE 12', ...lines])).toMatchObject({ book: 13, chapter: 13 });
  });
});

describe('pages that are not scripture', () => {
  test.each([' ', ' . . . . . ', '\n'])(
    'a table of contents spaced with %j gets no offer',
    async (gap) => {
      const entries = BOOKS.slice(39).map(({ name }, at) => `${name}${gap}${1 + 30 * at}`);
      expect(await offerFor(['CONTENTS', ...entries.join('\n').split('\n')])).toBeNull();
    },
  );

  test('a concordance gets no offer, though its lines come from one chapter', async () => {
    const lines = [
      'CHARITY',
      '1 Cor. 8:1 Knowledge puffeth up, but charity edifieth',
      '13:1 tongues of men and of angels, and have not charity',
      '13:2 so that I could remove mountains, and have not charity',
      '13:4 Charity suffereth long, and is kind',
      '13:4 charity vaunteth not itself, is not puffed up',
      '13:8 Charity never faileth: but whether there be',
      '13:13 but the greatest of these is charity',
      '16:14 Let all your things be done with charity',
    ];
    expect(await offerFor(lines)).toBeNull();
  });

  test('a concordance gets no offer when its references are out of view', async () => {
    const lines = [
      'tongues of men and of angels, and have not c.',
      'so that I could remove mountains, and have not c.',
      'c. suffereth long, and is kind',
      'c. vaunteth not itself, is not puffed up',
    ];
    expect(await offerFor(lines)).toBeNull();
  });

  test('a verse among many other words needs a header, however well it matches', async () => {
    const news = recordedLines('newsletter');
    const lines = [...news, ...(await printedLines('KJV', 43, 3, 2, 2)), ...news];
    expect(await offerFor(lines)).toBeNull();
    expect(await offerFor(['JOHN 3', ...lines])).toBe('John 3:2, high');
  });

  test('a margin read across into the text does not make a concordance', async () => {
    const lines = await printedLines('KJV', 43, 3);
    const withMargin = lines.map((line, at) => (at % 2 ? `${line} Ps. ${at + 4}. 7` : line));
    expect(await offerFor(withMargin)).toBe('John 3:1, high');
  });

  test.each([
    ['a shopping list', ['Mark 4', '1 milk', '2 eggs', '3 bread']],
    ['a German one', ['Markus 4', '1 Milch', '2 Eier', '3 Brot']],
    [
      'a Spanish list of errands',
      [
        'Juan 4',
        '1 comprar leche y pan integral',
        '2 llamar al dentista por la tarde',
        '3 llevar el coche al taller',
      ],
    ],
    [
      'a work order in jargon',
      [
        'JOB 3',
        '1 Torque flange bolts M12 80Nm',
        '2 Calibrate pressure sensor',
        '3 Update firmware via USB',
      ],
    ],
    [
      'a work order',
      [
        'JOB 3',
        '1 Turn off the water before starting work',
        '2 Remove the old boiler and take it away',
        '3 Light the pilot and test for leaks',
        '4 Leave the keys with the owner',
      ],
    ],
  ])('%s gets no offer', async (_, lines) => {
    expect(await offerFor(lines)).toBeNull();
  });
});

describe('the first verse', () => {
  test.each(TRANSLATION_IDS)('John 3:16 alone in the %s is not taken for verse 15', async (id) => {
    expect(verseLabel(await match(await printedLines(id, 43, 3, 16, 16)))).toBe('John 3:16');
  });

  test.each([
    ['KJV', 16, 25],
    ['WEB', 14, 24],
  ])(
    'the doxology of Romans in the %s is found under the KJV’s numbers',
    async (id, chapter, verse) => {
      expect(await offerFor(await printedLines(id, 45, chapter, verse))).toBe('Romans 16:25, high');
    },
  );
});

describe('alternatives', () => {
  test('another chapter on the page is listed at its first verse showing', async () => {
    expect(await alternativesFor(recordedLines('two-books'))).toEqual(['Titus 3:8, samePage']);
  });

  test('a parallel passage is listed', async () => {
    expect(await alternativesFor(recordedLines('parallel-psalm'))).toEqual([
      '2 Samuel 22:8, parallel',
    ]);
  });

  test('a glimpse that two books share word for word waits for more', async () => {
    expect(await offerFor(await printedLines('KJV', 23, 37, 3, 4))).toBeNull();
  });

  test.each(['Isaiah 37', '2 Kings 19'])('the header "%s" settles that tie', async (header) => {
    const offer = await match([header, ...(await printedLines('KJV', 23, 37, 3, 4))]);
    expect(chapterLabel(offer)).toBe(header);
  });
});

test.each([
  ['john-3', 1],
  ['paraphrase', 2],
])('the number of lookups for the %s page is %i', async (name, count) => {
  const counted = jest.fn(lookUp);
  await matchPage(recordedLines(name), counted);
  expect(counted).toHaveBeenCalledTimes(count);
});

test('no input makes the matcher throw or offer a verse that does not exist', async () => {
  const number = fc.oneof(fc.nat(4), fc.nat(30), fc.nat(200));
  const name = fc.oneof(
    fc.constantFrom('GENESIS', 'REVELATION'),
    fc.constantFrom(...BOOKS.map((book) => book.name)),
  );
  const numbers = fc.array(fc.tuple(fc.constantFrom(':', '-', ', ', '.', ' '), number), {
    maxLength: 3,
  });
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...recordedLines('john-3'), 'GENESIS 1', 'REVELATION 22'),
    fc.tuple(name, fc.constant(' '), number, numbers).map((parts) => parts.flat(2).join('')),
    number.map((first) => numbered(first, first + 1, first + 2).join(' ')),
  );
  const property = fc.asyncProperty(fc.array(line, { maxLength: 6 }), async (lines) => {
    const offer = await match(lines);
    const offered = offer ? [offer, ...offer.alternatives] : [];
    expect(offered.filter((ref) => !verseExists(ref))).toEqual([]);
  });
  await fc.assert(property, { seed: 316, numRuns: 600 });
});
