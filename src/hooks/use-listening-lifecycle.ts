import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useFeatures } from '@/contexts/features-context';

import { useIsForeground } from './use-is-foreground';

const AWAKE_TAG = 'read-aloud';

/** Keeps the screen awake while the page follows the voice, and checks on the voice after time away. */
export function useListeningLifecycle(isPageInFront: boolean): void {
  const { speech, reading } = useFeatures();
  const isForeground = useIsForeground();
  const isPlaying = useStore(speech.store, ({ status }) => status === 'playing');
  const isFollowing = useStore(reading.store, ({ isFollowingSpeech }) => isFollowingSpeech);
  const hasSleepTimer = useStore(speech.store, ({ sleep }) => sleep !== null);
  const staysAwake = isForeground && isPageInFront && isPlaying && isFollowing && !hasSleepTimer;

  useEffect(() => {
    if (isForeground) void speech.reconcile();
  }, [speech, isForeground]);

  useEffect(() => {
    if (!staysAwake) return;
    // Both reject when Android has no activity, and then there is no screen to keep awake.
    activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(() => {});
  }, [staysAwake]);
}
