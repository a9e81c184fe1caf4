import { router } from 'expo-router';
import { View } from 'react-native';

import { Banner, Button, Logo, Screen, Text, TextButton, ToastClearance } from '@/components/ui';
import { LegalLinks } from '@/features/legal/legal-links';

import { ProviderMark } from './provider-mark';
import { PROVIDER_LABELS } from './providers';
import { useAvailableProviders, useSignIn } from './queries';

export function SignInScreen() {
  const providers = useAvailableProviders();
  const { startFlow, pendingProvider } = useSignIn();

  return (
    <Screen>
      <View className="grow items-center justify-center py-6">
        <Logo />
        <Text role="heading" variant="hero" className="mt-5">
          Heft
        </Text>
        <Text variant="heading" weight="regular" tone="muted" className="mt-1 text-center">
          Market news, weighed.
        </Text>
      </View>
      <ToastClearance>
        <View className="gap-3">
          {providers.map((provider) => (
            <Button
              key={provider}
              variant="light"
              leading={<ProviderMark provider={provider} />}
              label={`Continue with ${PROVIDER_LABELS[provider]}`}
              isLoading={pendingProvider === provider}
              isDisabled={pendingProvider !== null && pendingProvider !== provider}
              onPress={() => startFlow(provider)}
            />
          ))}
          {providers.length === 0 && (
            <Banner
              icon="warning"
              tone="warning"
              title="Sign-in isn't available right now"
              message="You can still read the public record."
            />
          )}
        </View>
        <TextButton
          label="See the public record"
          className="mt-2"
          onPress={() => router.push('/record')}
        />
        <Text variant="secondary" className="mt-2 text-center">
          Heft gives information only, not trading advice.
        </Text>
        <LegalLinks />
      </ToastClearance>
    </Screen>
  );
}
