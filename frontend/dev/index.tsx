import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { createApp } from '@/create-app';

import { apiUrl } from './api-url';
import { SampleDataMarker } from './sample-data-marker';

const App = createApp({
  apiUrl,
});

function DevApp() {
  return (
    <View style={{ flex: 1 }}>
      <SampleDataMarker />
      <App />
    </View>
  );
}

registerRootComponent(DevApp);
