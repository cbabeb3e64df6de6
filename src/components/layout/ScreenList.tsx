import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useContentPadding } from './Screen';

// By default the list follows its first visible row, which would hide the top after a sort.
const POSITION_MAINTENANCE = { disabled: true };

/** A screen's virtualized list. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}
