import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/create-app';
import { unavailableBillingService } from '@/services/billing-service';
import { devicePushService } from '@/services/device-push-service';

registerRootComponent(
  createApp({
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    billing: unavailableBillingService,
    push: devicePushService,
  }),
);
