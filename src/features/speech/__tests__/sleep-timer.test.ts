import { at, psalm23, setUpListening } from '../../../../test/listening';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The clock moves and no timer fires, as in Android's background. */
const passMinutes = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);

async function listeningWith(choice, from = psalm23(2)) {
  const listening = setUpListening('android');
  await listening.play(from);
  listening.speech.setSleepTimer(choice);
  return listening;
}

test('reading goes on while there is time left', async () => {
  const { hear, state } = await listeningWith(15);
  passMinutes(14);
  await hear(1);
  expect(state()).toMatchObject({ status: 'playing', sleep: { minutesLeft: 1 } });
});

test('once the time is up, reading pauses as the verse ends', async () => {
  const { hear, state } = await listeningWith(15);
  passMinutes(15);
  await hear(1);
  expect(state()).toMatchObject({ status: 'paused', position: psalm23(3), sleep: null });
});

test('the phone is left silent, free to sleep', async () => {
  const { hear, queued, phone } = await listeningWith(15);
  passMinutes(15);
  await hear(1);
  expect([queued(), phone.state()]).toEqual([[], 'paused']);
});

test('it does not pause between a psalm’s title and its verse', async () => {
  const { hear, state } = await listeningWith(15, psalm23(1));
  passMinutes(15);
  await hear(3);
  expect(state()).toMatchObject({ status: 'paused', position: psalm23(2) });
});

test('"end of chapter" pauses after the last verse', async () => {
  const { hear, state } = await listeningWith('endOfChapter', psalm23(5));
  await hear(2);
  expect(state()).toMatchObject({ status: 'paused', position: at('KJV', 19, 24, 1) });
});

test('Play afterwards goes on with the first verse not heard', async () => {
  const { hear, act, speech, queued } = await listeningWith(15);
  passMinutes(15);
  await hear(1);
  await act(speech.resume);
  expect(queued()).toEqual([expect.stringMatching(/^He restoreth/)]);
});

test('time spent on a call does not count', async () => {
  const { hear, act, phone, state } = await listeningWith(30);
  passMinutes(10);
  await act(phone.startCall);
  passMinutes(45);
  await act(phone.endCall);
  await hear(1);
  expect(state().sleep.minutesLeft).toBe(20);
});

test('time before the timer was set does not count', async () => {
  const { hear, speech, state } = await listeningWith(null);
  passMinutes(20);
  speech.setSleepTimer(15);
  await hear(1);
  expect(state().sleep.minutesLeft).toBe(15);
});

test('a timer that was turned off pauses nothing', async () => {
  const { hear, speech, state } = await listeningWith(15);
  speech.setSleepTimer(null);
  passMinutes(20);
  await hear(1);
  expect(state().status).toBe('playing');
});

test('closing the player cancels the timer', async () => {
  const { act, speech, state } = await listeningWith(60);
  await act(speech.stop);
  expect(state().sleep).toBeNull();
});
