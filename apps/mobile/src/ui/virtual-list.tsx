import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's scroll anchor would hide the rows that are inserted at the top. */
const DISABLED_SCROLL_ANCHOR = { disabled: true };

// A layout event can arrive after its cell was recycled. FlashList's previous handler would then throw
// for an index that the list no longer has, so the event goes to the current handler.
function ListCell({
  onLayout,
  ref,
  style,
  children,
}: ViewProps & { readonly ref?: Ref<View> }): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/** `FlashList` with the app's defaults. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { readonly ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHOR}
      {...props}
    />
  );
}
