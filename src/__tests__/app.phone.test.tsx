import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { createDeviceServices } from '@/services/device-services';

import { audio } from '../../test/native/audio';
import { camera } from '../../test/native/camera';
import { disk } from '../../test/native/disk';
import { isScreenKeptAwake } from '../../test/native/keep-awake';
import { shareSheet } from '../../test/native/sharing';
import { engine } from '../../test/native/speech';
import { recordedLines } from '../../test/recorded-pages';
import { changeAppState, control, renderApp, settle, tap, tapVerse } from '../../test/render-app';

jest.mock('@/log');

const GENESIS_1_1 = /In the beginning, God created/;

const start = () => renderApp((services) => void Object.assign(services, createDeviceServices()));

async function listen() {
  await start();
  await tap('Read aloud');
  await settle(engine.start);
}

async function leave() {
  await settle(audio.enterBackground);
  await changeAppState('background');
}

describe('index.ts', () => {
  let Root;

  beforeAll(() => {
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getRoot] = register.mock.lastCall;
    Root = getRoot();
  });

  async function openWindow() {
    globalThis.expo.reloadAppAsync = jest.fn();
    render(<Root />);
    await settle();
  }

  test('opens the Bible on a new phone', async () => {
    await openWindow();
    expect(screen.getByText(GENESIS_1_1)).toBeOnTheScreen();
  });

  test('reloads when Android makes a new activity in the old process', async () => {
    await openWindow();
    screen.unmount();
    await openWindow();
    const reloads = Platform.select({ android: 1, ios: 0 });
    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(reloads);
  });
});

test('a full disk is named, and Retry opens the Bible once there is room', async () => {
  disk.capacity = 1_000_000;
  await start();
  expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  disk.capacity = 100_000_000;
  await tap('Retry');
  expect(screen.getByText(GENESIS_1_1)).toBeOnTheScreen();
});

test('Share hands a verse to the share sheet', async () => {
  await start();
  await tapVerse(1);
  await tap('Share');
  expect(shareSheet.offers).toEqual([{ message: expect.stringMatching(GENESIS_1_1) }]);
});

describe('the screen', () => {
  test('stays awake while the voice plays, and no longer', async () => {
    await listen();
    expect(isScreenKeptAwake()).toBe(true);
    await tap('Pause');
    expect(isScreenKeptAwake()).toBe(false);
  });

  test('may sleep while a sleep timer runs', async () => {
    await listen();
    await tap(/^Sleep timer/);
    await tap('15 minutes', 'radio');
    expect(isScreenKeptAwake()).toBe(false);
  });

  test('is let go in the background, and kept awake again on return', async () => {
    await listen();
    await leave();
    expect(isScreenKeptAwake()).toBe(false);
    await changeAppState('active');
    expect(isScreenKeptAwake()).toBe(true);
  });
});

describe('on coming back from the background', () => {
  test('a phrase that the engine dropped meanwhile is said again', async () => {
    await listen();
    const [{ text }] = engine.queue;
    await leave();
    engine.drop();
    await changeAppState('active');
    expect(engine.queue).toMatchObject([{ text }]);
  });

  test('the camera, which had stopped, recognises a page', async () => {
    await start();
    await tap('Scan', Platform.select({ android: 'tab', ios: 'button' }));
    await settle(camera.open);
    await leave();
    expect(camera.isRunning).toBe(false);
    await changeAppState('active');
    await settle(camera.open);
    camera.recognise(recordedLines('john-3'));
    await settle(camera.takeFrame);
    expect(screen.getByText(/^John 3/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  const NO_VOICE = /^No voice available/;

  test('names an engine failure as one', async () => {
    engine.isBroken = true;
    await start();
    await tap('Settings');
    expect(screen.getByText(/speech engine did not answer/)).toBeOnTheScreen();
    expect(screen.queryByText(NO_VOICE)).toBeNull();
  });

  test('offers the voices after Retry, if the engine has recovered', async () => {
    engine.isBroken = true;
    await start();
    await tap('Settings');
    engine.isBroken = false;
    await tap('Retry');
    expect(control(/^Voice/)).toBeOnTheScreen();
  });

  test.each([
    ['none speaks English', [{ id: 'de', name: 'Anna', language: 'de-DE' }]],
    ['there are none, as on Android with no engine', []],
  ])('says that no voice is available if %s', async (_, voices) => {
    engine.voices = voices;
    await start();
    await tap('Settings');
    expect(screen.getByText(NO_VOICE)).toBeOnTheScreen();
  });
});
