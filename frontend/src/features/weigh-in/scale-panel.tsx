import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Scale } from '@/generated';
import {
  Card,
  DeskStatusBanners,
  EmptyState,
  ListRow,
  QueryView,
  Skeleton,
  Text,
} from '@/components/ui';
import { findNewsGap } from '@/features/board';
import { formatCount } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { openHeadlineList } from './headline-list-route';
import { useScale } from './queries';
import { ScaleChart } from './scale-chart';
import { calculateScaleHeight } from './scale-layout';
import { explainLean } from './scale-text';

/** The room that a two-line banner takes from the scale. */
const BANNER_HEIGHT = 80;

export function ScalePanel({ symbol }: { symbol: string }) {
  return (
    <QueryView query={useScale(symbol)} skeleton={<ScaleSkeleton />}>
      {(scale) => <ScaleContent scale={scale} />}
    </QueryView>
  );
}

function ScaleContent({ scale }: { scale: Scale }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const timeFormat = useTimeFormat();
  const bannerHeight = scale.isPaused || scale.isNewsDelayed ? BANNER_HEIGHT : 0;
  const availableHeight = height - insets.top - insets.bottom - bannerHeight;
  const scaleHeight = calculateScaleHeight(availableHeight, scale.neutralShare);
  const explanation = explainLean(scale, timeFormat);
  return (
    <>
      <DeskStatusBanners resumesAt={scale.resumesAt} isNewsDelayed={scale.isNewsDelayed} />
      {scale.lean === 'quiet' ? (
        <QuietScale scale={scale} />
      ) : (
        <ScaleChart scale={scale} scaleHeight={scaleHeight} />
      )}
      {explanation !== '' && (
        <Text variant="secondary" className="mx-1 mt-1">
          {explanation}
        </Text>
      )}
      {scale.headlineCount > 0 && <AllHeadlinesButton scale={scale} />}
    </>
  );
}

function QuietScale({ scale }: { scale: Scale }) {
  const newsGap = findNewsGap(scale);
  if (newsGap && !scale.isNewsDelayed) {
    return (
      <EmptyState
        icon={newsGap.icon}
        tone={newsGap.tone}
        title={newsGap.label}
        message={newsGap.message}
      />
    );
  }
  const finding =
    scale.headlineCount === 0
      ? `No headline has weighed on ${scale.symbol} in the last 24 hours.`
      : `The news on ${scale.symbol} in the last 24 hours points neither way.`;
  return (
    <EmptyState
      icon="scale"
      tone="muted"
      title={scale.isNewsDelayed ? 'Waiting for news' : 'Nothing on the scale'}
      message={`${finding} New headlines appear here ${scale.isPaused ? 'when the desk is back' : 'as they land'}.`}
    />
  );
}

function AllHeadlinesButton({ scale: { symbol, headlineCount } }: { scale: Scale }) {
  return (
    <Card isPadded={false} className="mt-3">
      <ListRow
        title={`${headlineCount === 1 ? 'See' : 'All'} ${formatCount(headlineCount, 'headline')}`}
        onPress={() => openHeadlineList(symbol)}
      />
    </Card>
  );
}

export function ScaleSkeleton() {
  return (
    <View className="gap-0.5">
      <Skeleton className="mx-1 my-2 h-3 w-24" />
      <Skeleton className="h-8" />
      <Skeleton className="h-16" />
      <Skeleton className="h-36" />
      <Skeleton className="my-4 h-8 w-28 self-center" />
      <Skeleton className="h-20" />
      <Skeleton className="h-8" />
    </View>
  );
}
