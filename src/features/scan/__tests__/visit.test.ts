import { openNodeContent } from '../../../../scripts/node-sqlite';
import { recordedLines } from '../../../../test/recorded-pages';
import { startScanning } from '../../../../test/scanning';

jest.mock('@/log');

const JOHN = recordedLines('john-3');
const LUKE = recordedLines('two-chapters');
const NEWS = recordedLines('newsletter');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The real index, with something to wait for before each query. */
function indexThatFirst(step) {
  return async (name) => {
    const db = await openNodeContent(name);
    return { ...db, query: (sql, params) => step().then(() => db.query(sql, params)) };
  };
}

const waitASecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

test('a visit goes from no text to text to a card, and reports one match', async () => {
  const { state, show, events } = startScanning();
  expect(state().seesText).toBe(false);
  await show(NEWS);
  expect(state()).toMatchObject({ seesText: true, card: null });
  await show(JOHN, JOHN, JOHN);
  expect(state()).toMatchObject({ card: { book: 43, chapter: 3, verse: 1 } });
  expect(events).toEqual([{ name: 'scan_matched', matched: true }]);
});

test('tips appear after 15 seconds without a match, and scanning goes on', async () => {
  const { state, show, events } = startScanning();
  jest.advanceTimersByTime(14_999);
  expect(state().showTips).toBe(false);
  jest.advanceTimersByTime(1);
  expect(state().showTips).toBe(true);
  expect(events).toEqual([{ name: 'scan_matched', matched: false }]);
  await show(JOHN);
  expect(state()).toMatchObject({ card: { book: 43 }, showTips: false });
});

test('a slow reading loses to a newer one', async () => {
  const { recognizer, takeFrames, show, offered } = startScanning();
  const arrive = recognizer.showSlowly(JOHN);
  await takeFrames();
  await show(NEWS);
  arrive();
  await jest.advanceTimersByTimeAsync(0);
  expect(offered()).toBeNull();
});

test('a frame that cannot be read counts as no text', async () => {
  const { recognizer, takeFrames, show, state } = startScanning();
  await show(NEWS);
  recognizer.fail();
  await takeFrames();
  expect(state()).toMatchObject({ seesText: false, error: null });
});

test('of the frames that arrive during a slow match, only the newest is matched', async () => {
  const query = jest.fn(waitASecond);
  const { show, offered } = startScanning(indexThatFirst(query));
  await show(NEWS, ...LUKE.map((_, cut) => LUKE.slice(cut)), JOHN);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(offered()).toBe('John 3');
  expect(query).toHaveBeenCalledTimes(3);
});

test('newer frames do not cancel a match that is under way', async () => {
  const { show, offered } = startScanning(indexThatFirst(waitASecond));
  await show(JOHN, JOHN.slice(1), JOHN.slice(2));
  await jest.advanceTimersByTimeAsync(1000);
  expect(offered()).toBe('John 3');
});

test('nothing happens after leaving, even with a match under way', async () => {
  const { scan, state, show, events } = startScanning(indexThatFirst(waitASecond));
  await show(JOHN);
  scan.stop();
  await show(LUKE);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(state()).toMatchObject({ card: null, seesText: false, showTips: false, error: null });
  expect(events).toEqual([]);
});

test('an index that will not open fails the scan, and starting again retries', async () => {
  const error = new Error('The disk is full');
  const open = jest.fn(openNodeContent).mockRejectedValueOnce(error);
  const { scan, state, show } = startScanning(open);
  await show(NEWS);
  jest.advanceTimersByTime(60_000);
  expect(state()).toMatchObject({ card: null, showTips: false, error });
  scan.start();
  await show(NEWS, JOHN);
  expect(state()).toMatchObject({ card: { book: 43 }, error: null });
});

test('a reading that finishes after leaving is not offered on the next visit', async () => {
  const { scan, recognizer, takeFrames, offered } = startScanning();
  const arrive = recognizer.showSlowly(JOHN);
  await takeFrames();
  scan.stop();
  scan.start();
  arrive();
  await jest.advanceTimersByTimeAsync(0);
  expect(offered()).toBeNull();
});

test('a lookup that fails is a failure, and brings no tips', async () => {
  const error = new Error('I/O error');
  const { show, state } = startScanning(indexThatFirst(() => Promise.reject(error)));
  await show(JOHN);
  jest.advanceTimersByTime(60_000);
  expect(state()).toMatchObject({ showTips: false, error });
});

test('a match under way when a finger lands does not change the card', async () => {
  const { scan, show, offered } = startScanning(indexThatFirst(waitASecond));
  await show(JOHN, LUKE);
  await jest.advanceTimersByTimeAsync(2000);
  await show(LUKE);
  scan.setTouched(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(offered()).toBe('John 3');
});
