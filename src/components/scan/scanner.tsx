import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { OVERLAY, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { chapterLabel } from '@/domain/reference-labels';
import { useCameraDevice } from '@/hooks/use-camera-device';
import { t } from '@/locales';
import type { ViewfinderProps } from '@/types/camera';

import { AdviceCard } from './advice-card';
import { MatchCard } from './match-card';
import { TipsCard } from './tips-card';

const STATUS_ICONS = {
  paused: 'pause',
  looking: 'scan-outline',
  reading: 'reader-outline',
  matched: 'checkmark-circle',
} as const;

type Props = { isCameraBusy: boolean; onCameraProblem: ViewfinderProps['onProblem'] };

/** The live camera and what it has found. Unmounting stops the camera and clears its text. */
export function Scanner({ isCameraBusy, onCameraProblem }: Props): ReactElement {
  const { scan, camera } = useFeatures();
  const { card, refusedInView, seesText, showTips, error } = useStore(scan.store);
  const hasTorch = useCameraDevice()?.hasTorch;
  const [torchOn, setTorchOn] = useState(false);
  const [attempt, setAttempt] = useState(1);
  const insets = useSafeAreaInsets();

  // A layout effect, so that the visit has started before the viewfinder's first reading.
  useLayoutEffect(() => {
    scan.start();
    return () => scan.stop();
  }, [scan]);

  if (error) {
    return (
      <Screen title={t('tabs.Scan')}>
        <FailureNotice error={error} onRetry={scan.start} />
      </Screen>
    );
  }

  function status(): keyof typeof STATUS_ICONS {
    if (isCameraBusy) return 'paused';
    if (card) return 'matched';
    return seesText ? 'reading' : 'looking';
  }

  function foot(): ReactElement | null {
    if (card) return <MatchCard offer={card} />;
    if (isCameraBusy) {
      return (
        <AdviceCard title={t('scan.cameraBusy.title')} message={t('scan.cameraBusy.message')}>
          <Button
            kind="secondary"
            label={t('scan.cameraBusy.action')}
            onPress={() => setAttempt(attempt + 1)}
          />
        </AdviceCard>
      );
    }
    if (refusedInView) {
      return (
        <AdviceCard
          title={t('scan.refused.title', { chapter: chapterLabel(refusedInView) })}
          message={t('scan.refused.message')}>
          <Button kind="secondary" label={t('scan.refused.action')} onPress={scan.offerAgain} />
        </AdviceCard>
      );
    }
    return showTips ? <TipsCard /> : null;
  }

  return (
    <View style={styles.scanner}>
      <StatusBar style="light" />
      <camera.Viewfinder
        key={attempt}
        torchOn={torchOn}
        onReading={scan.read}
        onProblem={onCameraProblem}
      />
      <View style={[styles.bar, { paddingTop: insets.top + 6 }]}>
        <View style={styles.corner} />
        <View role="status" style={styles.status}>
          <Badge
            text={t(`scan.status.${status()}`)}
            icon={STATUS_ICONS[status()]}
            fill="card"
            ink={status() === 'matched' ? 'good' : 'text'}
          />
        </View>
        <View style={styles.corner}>
          {hasTorch && (
            <IconButton
              icon={torchOn ? 'flashlight' : 'flashlight-outline'}
              label={t('scan.torch')}
              role="switch"
              aria-checked={torchOn}
              fill={torchOn ? 'accent' : 'card'}
              tone={torchOn ? 'onAccent' : 'text'}
              onPress={() => setTorchOn(!torchOn)}
            />
          )}
        </View>
      </View>
      <View style={styles.guide} />
      <View style={[layout.column, styles.foot]}>{foot()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden', backgroundColor: OVERLAY.ground },
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SIZES.padding,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  corner: { width: SIZES.touch, height: SIZES.touch, pointerEvents: 'box-none' },
  status: { flex: 1, alignItems: 'center' },
  // The shadow shades everything outside the frame. Taps pass through, to focus the camera.
  guide: {
    flex: 1,
    marginHorizontal: SIZES.padding,
    marginTop: 4,
    marginBottom: 72,
    borderWidth: 2,
    borderRadius: SIZES.sheetRadius,
    borderColor: OVERLAY.ink,
    boxShadow: `0 0 0 200px ${OVERLAY.shade}`,
    pointerEvents: 'none',
  },
  foot: {
    position: 'absolute',
    bottom: 0,
    maxHeight: '75%',
    padding: 10,
    pointerEvents: 'box-none',
  },
});
