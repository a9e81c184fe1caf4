import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fonts, textStyles } from '@/theme/tokens';

import { apiUrl } from './api-url';

async function fetchIsSampleData(): Promise<boolean> {
  const response = await fetch(`${apiUrl}/dev/status`);
  const status: { isSampleData?: boolean } = await response.json();
  return status.isSampleData === true;
}

/** A strip above the app, shown while the dev server runs on invented news. */
export function SampleDataMarker() {
  const insets = useSafeAreaInsets();
  const [isSampleData, setIsSampleData] = useState(false);
  useEffect(() => {
    fetchIsSampleData().then(setIsSampleData, () => setIsSampleData(false));
  }, []);

  if (!isSampleData) return null;
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.raised }}>
      <Text
        maxFontSizeMultiplier={1}
        style={[
          textStyles.caption,
          { fontFamily: fonts.semibold, color: colors.warning, textAlign: 'center' },
        ]}
      >
        Sample data
      </Text>
    </View>
  );
}
