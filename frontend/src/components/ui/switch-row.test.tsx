import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './switch-row';

test('the native switch carries its accessible name', () => {
  render(<SwitchRow title="WTI" label="Alerts for WTI" value onValueChange={jest.fn()} />);

  expect(screen.getByLabelText('Alerts for WTI')).toHaveProp(
    'accessibilityLabel',
    'Alerts for WTI',
  );
});
