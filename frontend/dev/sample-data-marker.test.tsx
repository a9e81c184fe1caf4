import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SampleDataMarker } from './sample-data-marker';

jest.mock('./api-url', () => ({ apiUrl: 'http://api.test' }));

test('the strip starts below the top inset', async () => {
  globalThis.fetch = async () => ({ json: async () => ({ isSampleData: true }) });
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <SampleDataMarker />
    </SafeAreaInsetsContext>,
  );

  await screen.findByText('Sample data');

  expect(screen.UNSAFE_getByType(View).props.style.paddingTop).toBe(59);
});
