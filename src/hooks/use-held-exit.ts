import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

type HeldExit = {
  /** The user has asked to leave, and has not yet been let go. */
  isWaiting: boolean;
  /** Forgets that they asked. */
  stay(): void;
};

/** While `isHeld`, Back and every other way off the screen wait. They go ahead when it ends. */
export function useHeldExit(isHeld: boolean): HeldExit {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(isHeld, ({ data }) => setExit(data.action));

  useEffect(() => {
    if (exit && !isHeld) navigation.dispatch(exit);
  }, [exit, isHeld, navigation]);

  return { isWaiting: exit !== undefined, stay: () => setExit(undefined) };
}
