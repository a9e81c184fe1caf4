import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { createApp } from '@/create-app';

import { apiUrl } from './api-url';
import { fakeBillingService } from './fake-billing-service';
import { devPushService } from './push-service';
import { SampleDataMarker } from './sample-data-marker';
import { StoreSheetHost } from './store-sheet';

const App = createApp({
  apiUrl,
  billing: fakeBillingService,
  push: devPushService,
});

function DevApp() {
  return (
    <View style={{ flex: 1 }}>
      <SampleDataMarker />
      <App />
      <StoreSheetHost />
    </View>
  );
}

registerRootComponent(DevApp);
