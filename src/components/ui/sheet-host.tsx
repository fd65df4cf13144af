import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useReducer,
  useState,
} from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';

import { layout } from './layout';

type Host = { height: number; countSheet: (change: 1 | -1) => void };

const HostContext = createContext<Host>({ height: 0, countSheet() {} });

const HALF_SHARE = 0.56;

/** Draws sheets above the app, and hides the app from screen readers while one covers it. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [covering, countSheet] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const [height, setHeight] = useState(useWindowDimensions().height);
  return (
    <HostContext value={{ height, countSheet }}>
      <BottomSheetModalProvider>
        <View
          style={layout.fill}
          aria-hidden={covering > 0}
          collapsable={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </HostContext>
  );
}

export function useCoverApp(isCovering: boolean): void {
  const { countSheet } = use(HostContext);
  useEffect(() => {
    if (!isCovering) return;
    countSheet(1);
    return () => countSheet(-1);
  }, [countSheet, isCovering]);
}

/** A sheet at full height stops under the screen's toolbar. */
export function useSheetHeights(): { half: number; full: number } {
  const { height } = use(HostContext);
  const { top } = useSafeAreaInsets();
  return { half: Math.round(height * HALF_SHARE), full: height - top - SIZES.toolbar };
}
