import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** While `isOpen`, screen readers skip the screens: a sheet is a sibling view, not a native modal. */
export function useBackgroundHiding(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

/** Renders each `Sheet` of `children` above them. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.background}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
