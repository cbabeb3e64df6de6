import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  isValidElement,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { ListCell, RowCountContext } from './ListCell';
import { useContentPadding } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

// By default the list follows its first visible row, which would hide the top after a sort.
const POSITION_MAINTENANCE = { disabled: true };

/** A screen's virtualized list. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const { data, ListHeaderComponent, ListEmptyComponent } = props;
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = data?.length ?? 0;
  }, [data]);

  if (
    !data?.length &&
    !ListHeaderComponent &&
    isValidElement(ListEmptyComponent)
  ) {
    // A list cannot centre its empty state.
    return <ScreenScrollView>{ListEmptyComponent}</ScreenScrollView>;
  }
  return (
    <RowCountContext value={rowCount}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        contentContainerStyle={contentPadding}
        {...props}
      />
    </RowCountContext>
  );
}
