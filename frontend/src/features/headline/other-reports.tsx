import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { HeadlineDetail } from '@/generated';
import { Icon, ListCard, ListRow, Row, SectionLabel, Text } from '@/components/ui';
import { STRUCK_STYLE } from '@/features/events';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatList } from '@/lib/list-format';
import { formatCount } from '@/lib/number-format';

const COLLAPSED_COUNT = 5;

export function OtherReports({ headline }: { headline: HeadlineDetail }) {
  const { otherReports, otherReportCount, otherSources } = headline;
  const { formatRecentTime } = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const reports = isExpanded ? otherReports : otherReports.slice(0, COLLAPSED_COUNT);
  const collapsedCount = otherReports.length - reports.length;
  const hiddenCount = otherReportCount - otherReports.length;
  const notes = [
    isExpanded && hiddenCount > 0 && `${formatCount(hiddenCount, 'later report')} not shown.`,
    otherSources.length > 0 && `${formatList(otherSources)} ran the same headline.`,
  ].filter(Boolean);
  if (otherReports.length === 0 && notes.length === 0) return null;
  return (
    <>
      <SectionLabel>Other reports of this event</SectionLabel>
      {otherReports.length > 0 && (
        <ListCard className="mb-1.5">
          {reports.map(({ headlineId, title, source, publishedAt, isCorrected }) => (
            <Row key={headlineId} onPress={() => router.setParams({ headlineId })}>
              <View className="flex-1">
                <Text tone={isCorrected ? 'muted' : 'text'} style={isCorrected && STRUCK_STYLE}>
                  {title}
                </Text>
                <Text variant="secondary">
                  {`${source} · ${formatRecentTime(publishedAt)}`}
                  {isCorrected && ' · corrected or withdrawn'}
                </Text>
              </View>
              <Icon name="next" size={18} tone="muted" />
            </Row>
          ))}
          {collapsedCount > 0 && (
            <ListRow
              title={`Show ${collapsedCount} more`}
              tone="accent"
              trailing={null}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListCard>
      )}
      {notes.length > 0 && (
        <Text variant="secondary" className="mx-1">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}
