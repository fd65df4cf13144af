import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Scanner } from '@/components/scan/scanner';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useFeatures } from '@/contexts/features-context';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { t } from '@/locales';

const OBSTACLE_ICONS = {
  askable: 'scan',
  denied: 'videocam-off-outline',
  cameraFailed: 'alert-circle-outline',
} as const;

function Obstacle({
  kind,
  onPress,
}: {
  kind: keyof typeof OBSTACLE_ICONS;
  onPress: () => void;
}): ReactElement {
  return (
    <Screen title={t('tabs.Scan')}>
      <Notice
        icon={OBSTACLE_ICONS[kind]}
        title={t(`scan.${kind}.title`)}
        message={t(`scan.${kind}.message`)}>
        <Button label={t(`scan.${kind}.action`)} onPress={onPress} />
      </Notice>
    </Screen>
  );
}

/** One visit to the camera. A failure is forgotten on leaving. */
function Visit(): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Obstacle kind="cameraFailed" onPress={() => setHasFailed(false)} />;
  return <Scanner onCameraError={() => setHasFailed(true)} />;
}

export function ScanScreen(): ReactElement | null {
  const { camera } = useFeatures();
  const { permission, request } = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  if (permission === 'askable') return <Obstacle kind="askable" onPress={request} />;
  if (permission === 'denied')
    return <Obstacle kind="denied" onPress={() => camera.openSettings()} />;
  return permission === 'granted' && isFocused && isForeground ? <Visit /> : null;
}
