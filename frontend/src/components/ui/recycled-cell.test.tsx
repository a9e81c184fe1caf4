import { render, screen } from '@testing-library/react-native';

import { RecycledCell } from './recycled-cell';

test('a late layout event reaches the current handler, and none after unmounting', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<RecycledCell testID="cell" onLayout={previousHandler} />);
  const deliverLayout = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<RecycledCell testID="cell" onLayout={currentHandler} />);
  deliverLayout({});
  screen.unmount();
  deliverLayout({});

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledTimes(1);
});
