import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './switch-row';

test('the native switch carries its accessible name', () => {
  render(<SwitchRow title="WTI" label="Alerts for WTI" value onValueChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Alerts for WTI');
});
