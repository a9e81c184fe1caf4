import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { LastUpdatedBanner, Screen, StackHeader, Text } from '@/components/ui';
import { useBoard } from '@/features/board';
import { LegalLinks } from '@/features/legal/legal-links';
import { TelegramBotSection } from '@/features/telegram/telegram-bot-section';

import { AccountSection } from './account-section';
import { AlertsSection } from './alerts-section';
import { LinkedAccountsSection } from './linked-accounts-section';
import { PlanSection } from './plan-section';
import { TimeZoneSection } from './time-zone-section';

export function SettingsScreen() {
  const queryClient = useQueryClient();
  const boardQuery = useBoard();
  return (
    <Screen
      header={<StackHeader title="Settings" />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <LastUpdatedBanner query={boardQuery} />
      <PlanSection />
      <AlertsSection />
      <TelegramBotSection />
      <TimeZoneSection />
      <LinkedAccountsSection />
      <AccountSection />
      <Text variant="secondary" className="mx-1 mt-5 text-center">
        Heft gives information only, not trading advice. It weighs the news, which can be late or
        wrong, and past reads say nothing certain about future prices.
      </Text>
      <LegalLinks />
      <Text variant="caption" className="text-center">
        Heft {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
