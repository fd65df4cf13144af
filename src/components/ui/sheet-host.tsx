import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useReducer,
} from 'react';
import { View } from 'react-native';

import { layout } from './layout';

const CountSheetContext = createContext<(change: 1 | -1) => void>(() => {});

/** Draws sheets above the app, and hides the app from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, countSheet] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  return (
    <CountSheetContext value={countSheet}>
      <BottomSheetModalProvider>
        <View style={layout.fill} aria-hidden={openSheets > 0} collapsable={false}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheetContext>
  );
}

export function useCoverApp(): void {
  const countSheet = use(CountSheetContext);
  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, [countSheet]);
}
