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

import { layout } from './layout';

type Host = { height: number; countSheet: (change: 1 | -1) => void };

const HostContext = createContext<Host>({ height: 0, countSheet() {} });

/** Draws sheets above the app, and hides the app from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, countSheet] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const [height, setHeight] = useState(useWindowDimensions().height);
  return (
    <HostContext value={{ height, countSheet }}>
      <BottomSheetModalProvider>
        <View
          style={layout.fill}
          aria-hidden={openSheets > 0}
          collapsable={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </HostContext>
  );
}

/** Marks the app as covered for as long as the caller is mounted, and gives the app's height. */
export function useCoverApp(): { height: number } {
  const { height, countSheet } = use(HostContext);
  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, [countSheet]);
  return { height };
}
