import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open sheets, from bottom to top. */
const OpenSheetIdsContext = createContext<readonly string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

interface SheetHostProps {
  readonly children: ReactNode;
  /** Rendered above the sheets. */
  readonly overlay?: ReactNode;
}

/** Renders the sheets of `children` above them. */
export function SheetHost({ children, overlay }: SheetHostProps): ReactNode {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const isCovered = openSheetIds.length > 0;
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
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
        {overlay}
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

export function useHasOpenSheet(): boolean {
  return use(OpenSheetIdsContext).length > 0;
}

/** Registers a sheet with the nearest `SheetHost` while `isOpen`, and reports whether another covers it. */
export function useSheetRegistration(isOpen: boolean): { isCovered: boolean } {
  const sheetId = useId();
  const setOpenSheetIds = use(SetOpenSheetIdsContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetIds?.((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);
  return { isCovered: use(OpenSheetIdsContext).slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
