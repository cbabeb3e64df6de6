import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { isValidElement, type ReactElement } from 'react';
import { useContentPadding } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

// By default the list follows its first visible row, which would hide the top after a sort.
const POSITION_MAINTENANCE = { disabled: true };

/** A screen's virtualized list. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const { data, ListHeaderComponent, ListEmptyComponent } = props;
  if (
    !data?.length &&
    !ListHeaderComponent &&
    isValidElement(ListEmptyComponent)
  ) {
    // A list cannot centre its empty state.
    return <ScreenScrollView>{ListEmptyComponent}</ScreenScrollView>;
  }
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      contentContainerStyle={contentPadding}
      {...props}
    />
  );
}
