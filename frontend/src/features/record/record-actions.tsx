import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Desk } from '@/generated';
import { Chip, IconButton, showErrorToast, showToast } from '@/components/ui';
import { shareLink } from '@/actions/share';
import { useServices } from '@/services/services';

import type { RecordFilter } from './queries';
import { shareCsvFile } from './share-csv-file';

/** Returns a link to the web app where one is configured, since it opens without Heft installed. */
function buildPublicUrl(path: string): string {
  const webUrl: unknown = Constants.expoConfig?.extra?.webUrl;
  return typeof webUrl === 'string' ? new URL(path, webUrl).href : createURL(path);
}

export function ShareButton({ title, path }: { title: string; path: string }) {
  return (
    <IconButton
      icon="share"
      tone="muted"
      label="Share link"
      onPress={() => shareLink(title, buildPublicUrl(path)).catch(showErrorToast)}
    />
  );
}

/** The export holds the reads that `filter` lists, on every page. */
export function RecordActions({ desk, filter }: { desk: Desk; filter: RecordFilter }) {
  const { apiUrl } = useServices();
  const exportCsv = useMutation({
    mutationFn: () => {
      const parameters = Object.entries(filter).filter(([, value]) => value !== undefined);
      const nameParts = ['heft', desk, 'record', ...parameters.map(([, value]) => value)];
      return shareCsvFile(
        `${apiUrl}/record/${desk}/export?${new URLSearchParams(parameters)}`,
        `${nameParts.join('-')}.csv`,
      );
    },
    onError: (): void =>
      showToast({
        message: "Couldn't export the record.",
        action: { label: 'Retry', onPress: () => exportCsv.mutate() },
      }),
  });
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-x-2">
      <Chip
        icon="help"
        label="How it's graded"
        className="grow"
        onPress={() => router.push('/record/method')}
      />
      <Chip
        icon="download"
        label={exportCsv.isPending ? 'Exporting…' : 'Export CSV'}
        className="grow"
        disabled={exportCsv.isPending}
        onPress={() => exportCsv.mutate()}
      />
    </View>
  );
}
