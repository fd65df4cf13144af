import { renderHook } from '@testing-library/react-native';

import { useVerseScroll } from '../use-verse-scroll';

const ROW_HEIGHT = 100;
const VERSES = 40;

beforeEach(() => jest.useFakeTimers());

/** A scroll view in which each verse is a row and the opening takes no room. */
function landOn(verse, { firstDrawn = 1, firstHeight = 500 } = {}) {
  let viewHeight = firstHeight;
  let first = firstDrawn;
  const numbers = () => Array.from({ length: VERSES - first + 1 }, (_, index) => first + index);
  const height = () => numbers().length * ROW_HEIGHT;
  const box = (top, size) => ({
    getBoundingClientRect: () => ({ top, bottom: top + size }),
  });
  const scroller = {
    scrollTo: jest.fn(),
    getNativeScrollRef: () => ({
      clientHeight: viewHeight,
      firstElementChild: {
        ...box(0, height()),
        clientHeight: height(),
        children: [box(0, 0), ...numbers().map((_, row) => box(row * ROW_HEIGHT, ROW_HEIGHT))],
      },
    }),
  };
  const topVerses = [];
  const { result, rerender } = renderHook(() =>
    useVerseScroll(
      { current: scroller },
      {
        drawn: {
          rows: numbers().map((number) => ({
            pieces: [{ verse: number, text: 'Word', start: 0, end: 4 }],
          })),
          rowsAbove: first - 1,
          rowsBelow: 0,
        },
        landing: { book: 1, chapter: 1, verse },
        lineHeight: 30,
        isInFront: true,
        onShow() {},
        onScroll: ({ verseStart }) => topVerses.push(verseStart),
      },
    ),
  );
  return {
    topVerses,
    offsetsAsked: () => scroller.scrollTo.mock.calls.map(([{ y }]) => y),
    resize(to) {
      viewHeight = to;
      result.current.scrollProps.onLayout();
    },
    reveal: (shown) =>
      result.current.reveal({ passage: { verseStart: shown, verseEnd: shown }, align: 'top' }),
    beginDrag: () => result.current.scrollProps.onScrollBeginDrag(),
    report: (y, contentHeight = height()) =>
      result.current.scrollProps.onScroll({
        nativeEvent: { contentOffset: { y }, contentSize: { height: contentHeight } },
      }),
    drawFromTop() {
      first = 1;
      rerender();
    },
  };
}

test('landing is one scroll', () => {
  expect(landOn(20).offsetsAsked()).toEqual([1900]);
});

test('a page laid out with no height lands once it has one', () => {
  const page = landOn(20, { firstHeight: 0 });
  page.resize(500);
  expect(page.offsetsAsked()).toEqual([1900]);
});

test('a page that changes in height does not land again', () => {
  const page = landOn(20);
  page.resize(450);
  expect(page.offsetsAsked()).toEqual([1900]);
});

test('a glide starts in the frame after the rows above it are drawn', () => {
  const page = landOn(20, { firstDrawn: 19 });
  page.drawFromTop();
  page.reveal(30);
  expect(page.offsetsAsked()).toEqual([100]);
  jest.runAllTimers();
  expect(page.offsetsAsked()).toEqual([100, 2900]);
});

test('no part of a glide is taken for the reader’s scroll', () => {
  const page = landOn(1);
  page.reveal(10);
  for (const y of [200, 700, 899.5, 900, 900]) page.report(y);
  expect(page.topVerses).toEqual([]);
});

test('a drag that interrupts a glide is the reader’s, even in the same direction', () => {
  const page = landOn(1);
  page.reveal(10);
  page.report(200);
  page.beginDrag();
  page.report(300);
  expect(page.topVerses).toEqual([4]);
});

test('a drag of a point at a time is noticed', () => {
  const page = landOn(1);
  for (let y = 1; y <= 100; y += 1) page.report(y);
  expect(page.topVerses.at(-1)).toBe(2);
});

test('the page does not glide under a finger', () => {
  const page = landOn(1);
  page.beginDrag();
  page.reveal(10);
  jest.runAllTimers();
  expect(page.offsetsAsked()).toEqual([0]);
});

test('a bounce past the end leaves the place at the last verse', () => {
  const page = landOn(VERSES);
  for (const y of [3560, 3500]) page.report(y);
  expect(page.topVerses).toEqual([]);
});

test('rows drawn above do not move the place, though the landing is reported late', () => {
  const page = landOn(20, { firstDrawn: 19 });
  page.drawFromTop();
  page.report(100, 2200);
  page.report(1900);
  expect(page.topVerses).toEqual([]);
});
