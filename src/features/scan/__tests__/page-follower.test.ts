import { printedLines } from '../../../../test/printed-pages';
import { recordedLines } from '../../../../test/recorded-pages';
import { startScanning } from '../../../../test/scanning';

const JOHN = recordedLines('john-3');
const LUKE = recordedLines('two-chapters');
const SCRAPS = ['he must increase but I', 'that comes from above is', 'what he has seen and'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function afterRefusing(lines) {
  const scanning = await startScanning();
  await scanning.show(lines);
  expect(scanning.state().status).toBe('matched');
  scanning.scan.reject();
  return scanning;
}

describe('a sweep', () => {
  test.each(SCRAPS)('"%s" is too little by itself', async (scrap) => {
    const { show, offered } = await startScanning();
    await show([scrap]);
    expect(offered()).toBeNull();
  });

  test('the same scraps match when they are read one after another', async () => {
    const { show, offered } = await startScanning();
    await show(...SCRAPS.map((scrap) => [scrap]));
    expect(offered()).toBe('John 3');
  });

  test('a line read over and over, with new mistakes, adds nothing', async () => {
    const { show, offered } = await startScanning();
    await show(...['', '.', ' x', ' 1', ',', ' zq'].map((slip) => [SCRAPS[0] + slip]));
    expect(offered()).toBeNull();
  });

  test('turning the page starts afresh', async () => {
    const { show, offered } = await startScanning();
    await show(['JOHN 3'], recordedLines('spanish').slice(1));
    expect(offered()).toBeNull();
  });
});

describe('"Not this"', () => {
  test('resumes looking, with a new wait for the tips', async () => {
    const { state } = await afterRefusing(JOHN);
    expect(state()).toMatchObject({ status: 'looking', offer: null, showTips: false });
    jest.advanceTimersByTime(15_000);
    expect(state().showTips).toBe(true);
  });

  test('holds for that page, through blank and unreadable frames', async () => {
    const { show, offered } = await afterRefusing(JOHN);
    const blurred = JOHN.map((line) => line.replace(/[aeiou]/g, 'x'));
    await show(JOHN.slice(1), [], blurred, JOHN.slice(0, 20), JOHN.slice(-15));
    expect(offered()).toBeNull();
  });

  test('lets the other chapter on the page be offered, without the refused one', async () => {
    const { show, state } = await afterRefusing(LUKE);
    await show(LUKE.slice(0, 26));
    expect(state().offer).toMatchObject({ book: 42, chapter: 15, alternatives: [] });
  });

  test('does not hold for the next page of the same chapter', async () => {
    const { show, offered } = await afterRefusing(await printedLines('WEB', 42, 1, 1, 30));
    await show(await printedLines('WEB', 42, 1, 31, 60));
    expect(offered()).toBe('Luke 1');
  });

  test('is forgotten once another page has been recognised', async () => {
    const { scan, show, offered } = await afterRefusing(JOHN);
    await show(LUKE);
    scan.reject();
    await show(JOHN);
    expect(offered()).toBe('John 3');
  });

  test('offers a page that was turned to while the card was showing', async () => {
    const { scan, show, takeFrames, offered } = await startScanning();
    await show(JOHN, LUKE);
    scan.reject();
    await takeFrames();
    expect(offered()).toBe('Luke 16');
  });
});
