import fc from 'fast-check';

import { PLATFORMS, at, setUpListening } from '../../../../test/listening';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const whenQueued =
  (name) =>
  ({ engine }) =>
    engine.queue.length > 0 && engine[name]();

// Psalm 117 has two verses, so a short run crosses chapters in both directions.
const EVENTS = {
  play: ({ speech }) => speech.play(at('KJV', 19, 117, 2)),
  pause: ({ speech }) => speech.pause(),
  resume: ({ speech }) => speech.resume(),
  next: ({ speech }) => speech.next(),
  previous: ({ speech }) => speech.previous(),
  stop: ({ speech }) => speech.stop(),
  reconcile: ({ speech }) => speech.reconcile(),
  changeSpeed: ({ settings }) =>
    settings.setState(({ speechRate }) => ({ speechRate: speechRate === 1 ? 1.5 : 1 })),
  start: whenQueued('start'),
  finish: whenQueued('finish'),
  cancel: whenQueued('cancel'),
  lateCallbacks: ({ engine }) => engine.sendLateCallbacks(),
  startCall: ({ phone }) => phone.startCall(),
  endCall: ({ phone }) => phone.endCall(),
  pressPause: ({ phone }) => phone.lockScreen && phone.pressPause(),
  pressPlay: ({ phone }) => phone.lockScreen && phone.pressPlay(),
};

const runs = fc.array(
  fc.record({ event: fc.constantFrom(...Object.keys(EVENTS)), thenWait: fc.boolean() }),
  { maxLength: 25, size: 'max' },
);

test.each(PLATFORMS)(
  'on %s, after events in any order, one voice speaks if it shows as playing and none if not',
  async (platform) => {
    const property = fc.asyncProperty(runs, async (steps) => {
      const listening = setUpListening(platform);
      EVENTS.play(listening);
      for (const { event, thenWait } of steps) {
        EVENTS[event](listening);
        if (thenWait) await listening.settle();
      }
      await listening.settle();
      const playing = listening.state().status === 'playing';
      expect(listening.queued()).toHaveLength(playing ? 1 : 0);
      expect(listening.phone.hasFocus).toBe(playing);
    });
    await fc.assert(property, { seed: 117 });
  },
);
