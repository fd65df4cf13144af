import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a handler, Back calls it instead of navigating. The latest to start wins. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const handleBack = useEffectEvent(() => onBack?.());
  const isActive = onBack !== undefined;

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
