import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { getHeadlineOptions } from '@/generated/@tanstack/react-query.gen';
import {
  Button,
  IconButton,
  QueryView,
  Screen,
  showErrorToast,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { openOriginal } from '@/actions/open-original';
import { shareLink } from '@/actions/share';

import { HeadlineContent } from './headline-content';

export function HeadlineScreen() {
  const { headlineId, symbol } = useLocalSearchParams<{ headlineId: string; symbol?: string }>();
  const query = useQuery(
    getHeadlineOptions({ path: { headline_id: headlineId }, query: { symbol } }),
  );
  const headline = query.data;
  const marketName = headline ? headline.scores.at(0)?.name : symbol;

  const header = (
    <StackHeader
      isModal
      title="Headline"
      subtitle={marketName && `As weighed for ${marketName}`}
      action={
        headline && (
          <IconButton
            icon="share"
            tone="muted"
            label="Share"
            onPress={() => shareLink(headline.title, headline.url).catch(showErrorToast)}
          />
        )
      }
    />
  );
  const footer = headline && (
    <Button
      variant="secondary"
      icon="external"
      label="Open original"
      onPress={() => openOriginal(headline.url)}
    />
  );
  return (
    // A new key returns to the top when another report or market is chosen.
    <Screen key={`${headlineId} ${symbol}`} header={header} footer={footer}>
      <QueryView query={query} skeleton={<HeadlineSkeleton />}>
        {(data) => <HeadlineContent headline={data} />}
      </QueryView>
    </Screen>
  );
}

function HeadlineSkeleton() {
  return (
    <View className="mt-3 gap-3">
      <Skeleton className="h-3 w-48" />
      <Skeleton className="h-6" />
      <Skeleton className="h-6 w-3/4" />
      <Skeleton className="mt-2 h-16" />
      <Skeleton className="mt-6 h-28" />
    </View>
  );
}
