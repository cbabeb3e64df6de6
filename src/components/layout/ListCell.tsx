import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A ref, so that a change of the row count re-renders no cell. */
export const RowCountContext = createContext({ current: 0 });

/**
 * The container of a FlashList row. A row's layout event can arrive after the data has
 * shrunk, and FlashList then throws "index out of bounds" (Shopify/flash-list#2291).
 */
export function ListCell({
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const rowCount = useContext(RowCountContext);
  return (
    <View
      {...props}
      onLayout={event => props.index < rowCount.current && onLayout?.(event)}
    />
  );
}
