import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';

import type { ViewfinderProps } from '@/types/camera';

import { createFakeAnalytics } from '../dev/fakeAnalytics';
import { createFakePurchases } from '../dev/fakePurchases';
import { openNodeContent, openNodeDatabase } from '../scripts/node-sqlite';
import { createFakeAudioSession } from './fake-audio-session';
import { createFakeSpeaker } from './fake-speaker';
import { createFakeRecognizer } from './fakeRecognizer';
import { memoryPreferences } from './memory-preferences';

function createFakeCamera() {
  const recognizer = createFakeRecognizer();
  const running = new Set<ViewfinderProps['onReading']>();

  function Viewfinder({ onReading }: ViewfinderProps) {
    useEffect(() => {
      running.add(onReading);
      return () => void running.delete(onReading);
    }, [onReading]);
    return null;
  }

  return {
    recognizer,
    isRunning: () => running.size > 0,
    takeFrame: () => running.forEach((onReading) => onReading(recognizer.recognize())),
    find: async () => ({ hasTorch: true }),
    getPermission: async () => 'granted',
    requestPermission: async () => true,
    openSettings: jest.fn(),
    Viewfinder,
  };
}

/** A phone's services: real SQLite, and stand-ins for the rest. */
export function createTestServices() {
  const userDatabase = openNodeDatabase();
  return {
    openContent: jest.fn(openNodeContent),
    openUserDatabase: async () => userDatabase,
    preferences: memoryPreferences(),
    files: { share: jest.fn(), pick: async () => null },
    shareText: jest.fn(async () => {}),
    newId: randomUUID,
    camera: createFakeCamera(),
    speaker: createFakeSpeaker('android'),
    audioSession: createFakeAudioSession('android'),
    screenReader: { watch: () => () => {}, focus() {} },
    analytics: createFakeAnalytics(),
    purchases: createFakePurchases('unlocked'),
  };
}
