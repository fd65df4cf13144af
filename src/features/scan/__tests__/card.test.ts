import { printedLines } from '../../../../test/printed-pages';
import { recordedLines } from '../../../../test/recorded-pages';
import { startScanning } from '../../../../test/scanning';

const JOHN = recordedLines('john-3');
/** The end of Luke 15, and more of Luke 16. */
const LUKE = recordedLines('two-chapters');
const NEWS = recordedLines('newsletter');
/** Enough of John 3 for "Likely". */
const SCRAP = ['the Pharisees named Nicodemus a ruler', 'of the Jews The same came'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const held = (lines, frames) => Array(frames).fill(lines);

async function afterShowing(...frames) {
  const scanning = startScanning();
  await scanning.show(...frames);
  return scanning;
}

describe('the first card', () => {
  test('comes at once when it is High', async () => {
    expect((await afterShowing(JOHN)).offered()).toBe('John 3');
  });

  test('waits for a second frame when it is Likely', async () => {
    const { show, offered } = await afterShowing(SCRAP);
    expect(offered()).toBeNull();
    await show(SCRAP);
    expect(offered()).toBe('John 3');
  });

  test('does not come from a match that most frames miss', async () => {
    const { offered } = await afterShowing(...held([SCRAP, NEWS, NEWS], 5).flat());
    expect(offered()).toBeNull();
  });

  test('comes from a header that most frames miss', async () => {
    const spanish = recordedLines('spanish');
    const { offered } = await afterShowing(spanish, ...held(spanish.slice(1), 4), spanish);
    expect(offered()).toBe('Romans 12');
  });

  test('does not come from a verse quoted in a page of something else', async () => {
    const { offered } = await afterShowing(
      ...held([...held('lorem ipsum dolor sit amet', 40), ...SCRAP], 4),
    );
    expect(offered()).toBeNull();
  });

  test('comes from glimpses on either side of a chapter’s end', async () => {
    const endOfJohn2 = ['needed not that any should testify of man: for he knew what'];
    expect((await afterShowing(endOfJohn2, SCRAP)).offered()).toBe('John 3');
  });

  test('comes from a page swept three lines at a time', async () => {
    const lines = recordedLines('paraphrase');
    const { offered } = await afterShowing(...lines.map((_, at) => lines.slice(at, at + 3)));
    expect(offered()).toBe('Luke 19');
  });
});

describe('a card that is up', () => {
  test('moves to the main chapter as the page slides into view', async () => {
    const { show, offered } = await afterShowing(LUKE.slice(0, 20));
    expect(offered()).toBe('Luke 15');
    await show(...held(LUKE, 3));
    expect(offered()).toBe('Luke 16');
  });

  test('gains the page’s first verse as more of it shows', async () => {
    const { show, state } = await afterShowing(JOHN.slice(-15));
    expect(state().card.verse).toBeGreaterThan(10);
    await show(JOHN, JOHN);
    expect(state().card.verse).toBe(1);
  });

  test('follows a turned page once two frames agree', async () => {
    const { show, offered } = await afterShowing(JOHN, JOHN, [], LUKE);
    expect(offered()).toBe('John 3');
    await show(LUKE);
    expect(offered()).toBe('Luke 16');
  });

  test('follows to the next page of the same chapter', async () => {
    const first = await printedLines('WEB', 42, 1, 1, 30);
    const next = await printedLines('WEB', 42, 1, 31, 60);
    const { state } = await afterShowing(first, first, next, next);
    expect(state().card).toMatchObject({ chapter: 1, verse: 31 });
  });

  test('does not flicker between chapters that divide a page evenly', async () => {
    const end = (await printedLines('KJV', 43, 3)).slice(-24);
    const start = (await printedLines('KJV', 43, 4)).slice(0, 24);
    const moreOf4 = [...end.slice(3), ...start];
    expect((await afterShowing(moreOf4)).offered()).toBe('John 4');
    const { offered } = await afterShowing([...end, ...start.slice(0, -3)], ...held(moreOf4, 10));
    expect(offered()).toBe('John 3');
  });

  test('stays as it is while the phone is lifted off the book', async () => {
    const { show, state } = await afterShowing(...held(LUKE, 4));
    await show(LUKE.slice(0, 26), LUKE.slice(0, 15), LUKE.slice(0, 5), ...held(['EXIT'], 30), []);
    expect(state().card).toMatchObject({ chapter: 16, verse: 1, confidence: 'high' });
  });

  test('goes when some other book has filled the view for 20 frames', async () => {
    const other = recordedLines('ecclesiasticus');
    const { show, offered } = await afterShowing(JOHN, ...held(other, 19));
    expect(offered()).toBe('John 3');
    await show(other);
    expect(offered()).toBeNull();
  });

  test('goes though the other book matches something now and then', async () => {
    const other = held(recordedLines('ecclesiasticus'), 10);
    expect((await afterShowing(LUKE, ...other, SCRAP, ...other)).offered()).toBeNull();
  });
});

describe('"Not this"', () => {
  async function afterRefusing(lines) {
    const scanning = await afterShowing(lines, lines);
    expect(scanning.offered()).not.toBeNull();
    scanning.scan.refuse();
    return scanning;
  }

  test('resumes looking, with a new wait for the tips', async () => {
    const { state } = await afterRefusing(JOHN);
    expect(state()).toMatchObject({ card: null, showTips: false });
    jest.advanceTimersByTime(15_000);
    expect(state().showTips).toBe(true);
  });

  test('holds for that page, through blank and unreadable frames', async () => {
    const { show, offered } = await afterRefusing(JOHN);
    const blurred = JOHN.map((line) => line.replace(/[aeiou]/g, 'x'));
    await show(JOHN.slice(1), [], blurred, JOHN.slice(0, 20), JOHN.slice(-15));
    expect(offered()).toBeNull();
  });

  test('offers the page’s other chapter, without the refused one', async () => {
    const { show, state } = await afterRefusing(LUKE);
    await show(...held(LUKE, 3));
    expect(state().card).toMatchObject({ book: 42, chapter: 15, alternatives: [] });
  });

  test('offers the passage that has the same words', async () => {
    const psalm = recordedLines('parallel-psalm');
    const { show, offered } = await afterRefusing(psalm);
    await show(...held(psalm, 3));
    expect(offered()).toBe('2 Samuel 22');
  });

  test('stops saying that the refused page is in view once it has gone', async () => {
    const { show, state } = await afterRefusing(JOHN);
    await show(JOHN);
    expect(state().refusedInView).toMatchObject({ book: 43, chapter: 3 });
    await show(...held([], 20));
    expect(state().refusedInView).toBeNull();
  });

  test('does not hold for the next page of the same chapter', async () => {
    const { show, offered } = await afterRefusing(await printedLines('WEB', 42, 1, 1, 30));
    await show(await printedLines('WEB', 42, 1, 31, 60));
    expect(offered()).toBe('Luke 1');
  });

  test('is forgotten once another page has been recognised', async () => {
    const { show, offered } = await afterRefusing(JOHN);
    await show(LUKE, JOHN, JOHN);
    expect(offered()).toBe('John 3');
  });
});
