import { bookOf } from '../../chapters';
import { verseLabel } from '../../reference-labels';
import { verseAt } from '../../verse-ordinals';
import { findHeaders } from '../headers';

function headersOf(...lines) {
  return findHeaders(lines).map(({ book, stretch }) => {
    if (!stretch) return bookOf(book).name;
    const last = verseAt(stretch.last);
    return `${verseLabel(verseAt(stretch.first))}-${last.chapter}:${last.verse}`;
  });
}

const TEXT = 'and he went on his way';

test.each([
  ['JOHN 3:16', 'John 3:16-3:16'],
  ['ST. JOHN, III.', 'John 3:1-3:36'],
  ['ST. JOHN, VIIL', 'John 8:1-8:59'],
  ['PSALM XL', 'Psalm 40:1-40:17'],
  ['II. KINGS 4', '2 Kings 4:1-4:44'],
  ['John 2:23–3:21', 'John 2:23-3:21'],
  ['John 6:6-36', 'John 6:6-6:36'],
  ['PSALMS 22, 23', 'Psalm 22:1-23:6'],
  ['Song of Songs 2', 'Song of Solomon 2:1-2:17'],
  ['THE ACTS, 9', 'Acts 9:1-9:43'],
  ['JUDE', 'Jude 1:1-1:25'],
  ['OBADIAH 12', 'Obadiah 1:1-1:21'],
  ['1043 JOHN 3', 'John 3:1-3:36'],
  ['JOHN 3 1043', 'John 3:1-3:36'],
  ['310 | 1 JOHN 3', '1 John 3:1-3:24'],
  ['S. LUCAS 15', 'Luke 15:1-15:32'],
  ['1 Crónicas 16', '1 Chronicles 16:1-16:43'],
  ['ÉSAÏE 53', 'Isaiah 53:1-53:12'],
  ['5. Mose 6', 'Deuteronomy 6:1-6:25'],
  ['Johannes 3,16', 'John 3:16-3:16'],
  ['R O M A N S 12', 'Romans 12:1-12:21'],
  ['THI-THIÊN 23', 'Psalm 23:1-23:6'],
  ['LUKE l5 12O4', 'Luke 15:1-15:32'],
  ['JOHN 843', 'John'],
])('the header "%s" names %s', (line, named) => {
  expect(headersOf(line)).toEqual([named]);
});

test.each([
  ['Cebuano', 'MGA BUHAT 2', 'Acts'],
  ['Croatian', 'IVAN 2', 'John'],
  ['Czech', 'MATOUŠ 2', 'Matthew'],
  ['Danish', 'PRÆDIKEREN 2', 'Ecclesiastes'],
  ['Dutch', 'HANDELINGEN 2', 'Acts'],
  ['Finnish', 'SANANLASKUT 2', 'Proverbs'],
  ['Haitian Creole', 'JENÈZ 2', 'Genesis'],
  ['Hungarian', 'JÁNOS 2', 'John'],
  ['Icelandic', 'ORÐSKVIÐIRNIR 2', 'Proverbs'],
  ['Indonesian', '1 RAJA-RAJA 2', '1 Kings'],
  ['Italian', '1 Re 2', '1 Kings'],
  ['Javanese', 'PANGENTASAN 2', 'Exodus'],
  ['Latin', 'APOCALYPSIS II', 'Revelation'],
  ['Norwegian', 'HØYSANGEN 2', 'Song of Solomon'],
  ['Polish', 'Ewangelia Łukasza 2', 'Luke'],
  ['Portuguese', 'SÃO JOÃO 2', 'John'],
  ['Portuguese', 'JÓ 2', 'Job'],
  ['Romanian', 'IOAN 2', 'John'],
  ['Slovak', 'ZJAVENIE 2', 'Revelation'],
  ['Somali', 'BILOWGII 2', 'Genesis'],
  ['Albanian', 'ZANAFILLA 2', 'Genesis'],
  ['Swahili', 'MWANZO 2', 'Genesis'],
  ['Swedish', 'PSALTAREN 2', 'Psalms'],
  ['Tagalog', 'MGA GAWA 2', 'Acts'],
  ['Turkish', 'YARATILIŞ 2', 'Genesis'],
  ['Vietnamese', 'MA-THI-Ơ 2', 'Matthew'],
  ['Welsh', 'DATGUDDIAD 2', 'Revelation'],
])('the %s header "%s" names %s 2', (_, line, name) => {
  const [{ book, stretch }] = findHeaders([line]);
  expect([bookOf(book).name, verseAt(stretch.first).chapter]).toEqual([name, 2]);
});

test.each([
  'Gen. 3:15',
  'Isa 53:4',
  'II Sam 7',
  '(Mark 1:9-11)',
  'a 3 Isaiah 40:3',
  'Isaiah 40:3.',
  'Mark 1:9; Luke 3:21',
  'See John 3',
  'John answered and said',
  'Judas.',
  'ECCLESIASTICUS 3',
  'Eclesiástico 3',
  'KINGS 4',
  'RE 4',
])('"%s" is not a header', (line) => {
  expect(headersOf(line)).toEqual([]);
});

test('a header may come in the middle of the lines', () => {
  expect(headersOf(TEXT, 'RUTH 2', TEXT)).toEqual(['Ruth 2:1-2:23']);
});

test('the name, the chapter and the page number may be separate lines, anywhere', () => {
  expect(headersOf('2', TEXT, 'RUTH', '287', TEXT)).toEqual(['Ruth 2:1-2:23']);
});

test('verse numbers in a margin are not taken for the chapter', () => {
  expect(headersOf('MARK', TEXT, '4', '5', '6')).toEqual(['Mark']);
});

test('a cross-reference yields to a running header', () => {
  expect(headersOf('MATTHEW 3', TEXT, 'Isaiah 40:3')).toEqual(['Matthew 3:1-3:17']);
});

test('a reference at the foot of the page is a note, even when the header was not read', () => {
  expect(headersOf(...Array(20).fill(TEXT), 'Matthew 3:5')).toEqual([]);
});

test('a table of readings does not give its book a chapter', () => {
  const readings = ['1-17', '18-28', '2-11', '12-22', '13-21', '4-42', '5-18', '19-29'];
  expect(headersOf('JOHN', TEXT, ...readings)).toEqual(['John']);
});

test('a full name among margin references is not a header', () => {
  expect(headersOf(TEXT, 'Ps. 2:7', 'John 1:32', 'Isa. 42:1')).toEqual([]);
});
