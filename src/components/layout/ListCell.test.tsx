import { fireEvent, render, screen } from '@testing-library/react-native';
import { ListCell, RowCountContext } from './ListCell';

test.each([
  [4, 1],
  [3, 0],
])(
  'with %i rows, the cell at index 3 forwards %i layout events',
  (rowCount, expectedCallCount) => {
    const onLayout = jest.fn();
    render(
      <RowCountContext value={{ current: rowCount }}>
        <ListCell index={3} testID="cell" onLayout={onLayout} />
      </RowCountContext>,
    );
    fireEvent(screen.getByTestId('cell'), 'layout', {});
    expect(onLayout).toHaveBeenCalledTimes(expectedCallCount);
  },
);
