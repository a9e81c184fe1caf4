import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApp } from '@/create-app';
import { devicePushService } from '@/services/device-push-service';

import { apiUrl } from './api-url';
import { fakeBillingService } from './fake-billing-service';
import { fakePushService } from './fake-push-service';
import { SampleDataMarker } from './sample-data-marker';
import { StoreSheetHost } from './store-sheet';

const App = createApp({
  apiUrl,
  billing: fakeBillingService,
  // A phone has real permissions. The fake that logs sends is the server's, at GET /dev/pushes.
  push: Platform.OS === 'web' ? fakePushService : devicePushService,
});

function DevApp() {
  return (
    <SafeAreaProvider>
      <SampleDataMarker />
      <App />
      <StoreSheetHost />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
