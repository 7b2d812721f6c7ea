import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '@components/ui/List';

const listOf = (length: number, props = {}) => (
  <List
    testID="list"
    data={Array.from({ length }, (_, index) => `Row ${index}`)}
    keyExtractor={(row) => row}
    renderItem={({ item }) => <Text>{item}</Text>}
    {...props}
  />
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a list', () => {
  it('ignores the size of a row that arrives after the row has gone', () => {
    render(listOf(3));
    let cell = screen.getByText('Row 2');
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;
    screen.rerender(listOf(1));
    act(() => void onLayout({ nativeEvent: { layout: { x: 0, y: 100, width: 390, height: 80 } } }));
    expect(screen.getAllByText(/^Row/)).toHaveLength(1);
  });

  it('lays out only its start, and still scrolls to its last row', () => {
    const laidOut = new Set();
    render(listOf(1000, { getItemType: (row: string) => void laidOut.add(row) }));
    expect(laidOut.size).toBeLessThanOrEqual(200);
    for (const y of [9_000, 19_000, 29_000, 39_000, 49_200]) {
      fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { x: 0, y } } });
      act(() => jest.advanceTimersByTime(1000));
    }
    expect(screen.getByText('Row 999')).toBeOnTheScreen();
  });
});
