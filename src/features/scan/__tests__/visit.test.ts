import { openNodeContent } from '../../../../scripts/node-sqlite';
import { recordedLines } from '../../../../test/recorded-pages';
import { startScanning } from '../../../../test/scanning';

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

test('the status goes from looking to reading to matched', async () => {
  const { state, show, events } = await startScanning();
  expect(state().status).toBe('looking');
  await show(NEWS);
  expect(state().status).toBe('reading');
  await show(JOHN);
  expect(state()).toMatchObject({ status: 'matched', offer: { book: 43, chapter: 3, verse: 1 } });
  expect(events).toEqual([{ name: 'scan_matched', matched: true }]);
});

test('tips appear after 15 seconds without a match, and scanning goes on', async () => {
  const { state, show, events } = await startScanning();
  jest.advanceTimersByTime(14_999);
  expect(state().showTips).toBe(false);
  jest.advanceTimersByTime(1);
  expect(state().showTips).toBe(true);
  expect(events).toEqual([{ name: 'scan_matched', matched: false }]);
  await show(JOHN);
  expect(state()).toMatchObject({ status: 'matched', showTips: false });
});

test('an offer stays put until it is answered', async () => {
  const { state, show } = await startScanning();
  await show(JOHN);
  const matched = state();
  await show([], LUKE);
  jest.advanceTimersByTime(60_000);
  expect(state()).toBe(matched);
});

test('a slow reading loses to a newer one', async () => {
  const { recognizer, takeFrames, show, offered } = await startScanning();
  const arrive = recognizer.showSlowly(JOHN);
  await takeFrames();
  await show(NEWS);
  arrive();
  await jest.advanceTimersByTimeAsync(0);
  expect(offered()).toBeNull();
});

test('a slow reading does not lose to repeats of an older one', async () => {
  const { recognizer, takeFrames, offered } = await startScanning();
  const arrive = recognizer.showSlowly(JOHN);
  await takeFrames(10);
  arrive();
  await jest.advanceTimersByTimeAsync(0);
  expect(offered()).toBe('John 3');
});

test('a frame that cannot be read counts as no text', async () => {
  const { recognizer, takeFrames, show, state } = await startScanning();
  await show(NEWS);
  recognizer.fail();
  await takeFrames();
  expect(state()).toMatchObject({ status: 'looking', error: null });
});

test('of the frames that arrive during a slow match, only the newest is matched', async () => {
  const query = jest.fn(waitASecond);
  const { show, offered } = await startScanning(indexThatFirst(query));
  await show(NEWS, ...LUKE.map((_, cut) => LUKE.slice(cut)), JOHN);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(offered()).toBe('John 3');
  expect(query).toHaveBeenCalledTimes(3);
});

test('newer frames do not cancel a match that is under way', async () => {
  const { show, offered } = await startScanning(indexThatFirst(waitASecond));
  await show(JOHN, JOHN.slice(1), JOHN.slice(2));
  await jest.advanceTimersByTimeAsync(1000);
  expect(offered()).toBe('John 3');
});

test('nothing happens after leaving, even with a match under way', async () => {
  const { scan, state, show, events } = await startScanning(indexThatFirst(waitASecond));
  await show(JOHN);
  scan.stop();
  await show(LUKE);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(state()).toEqual({ status: 'idle', offer: null, showTips: false, error: null });
  expect(events).toEqual([]);
});

test('reopening Scan never offers the previous page', async () => {
  const { scan, show, takeFrames, state } = await startScanning();
  await show(JOHN);
  scan.stop();
  scan.start();
  await takeFrames(5);
  expect(state()).toMatchObject({ status: 'looking', offer: null });
});

test('a result that finished after leaving is not offered, even after a failed frame', async () => {
  const { scan, recognizer, takeFrames, offered } = await startScanning();
  const arrive = recognizer.showSlowly(JOHN);
  await takeFrames();
  scan.stop();
  scan.start();
  arrive();
  await takeFrames(2);
  recognizer.fail();
  await takeFrames(3);
  expect(offered()).toBeNull();
});

test('an index that will not open fails the scan, and starting again retries', async () => {
  const error = new Error('The disk is full');
  const open = jest.fn(openNodeContent).mockRejectedValueOnce(error);
  const { scan, state, show } = await startScanning(open);
  await show(NEWS);
  jest.advanceTimersByTime(60_000);
  expect(state()).toEqual({ status: 'failed', offer: null, showTips: false, error });
  scan.start();
  await show(NEWS, JOHN);
  expect(state()).toMatchObject({ status: 'matched', error: null });
});

test('a failed lookup costs only its frame', async () => {
  const query = jest.fn(async () => {}).mockRejectedValueOnce(new Error('I/O error'));
  const { show, offered } = await startScanning(indexThatFirst(query));
  await show(LUKE, JOHN);
  expect(offered()).toBe('John 3');
});
