import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the sheets of `children` above them, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { readonly children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Registers a sheet with the nearest `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
