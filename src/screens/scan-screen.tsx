import { type ReactElement, useState } from 'react';

import { FirstUse } from '@/components/scan/first-use';
import { Scanner } from '@/components/scan/scanner';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useFeatures } from '@/contexts/features-context';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useIsSeen } from '@/hooks/use-is-seen';
import { t } from '@/locales';
import type { CameraProblem } from '@/types/camera';

const OBSTACLE_ICONS = {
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

/** The camera, or why it failed. A problem is forgotten on leaving. */
function Visit(): ReactElement {
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  if (problem === 'failed')
    return <Obstacle kind="cameraFailed" onPress={() => setProblem(null)} />;
  return <Scanner isCameraBusy={problem === 'busy'} onCameraProblem={setProblem} />;
}

export function ScanScreen(): ReactElement | null {
  const { camera } = useFeatures();
  const { permission, request } = useCameraPermission();
  const isSeen = useIsSeen();

  if (permission === 'askable') return <FirstUse onContinue={request} />;
  if (permission === 'denied')
    return <Obstacle kind="denied" onPress={() => camera.openSettings()} />;
  return permission === 'granted' && isSeen ? <Visit /> : null;
}
