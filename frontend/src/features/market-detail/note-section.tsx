import { View } from 'react-native';

import type { MarketDetail } from '@/generated';
import { Card, LockCard, SectionLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

export function NoteSection({ detail: { note, isNotePending } }: { detail: MarketDetail }) {
  const { formatRecentTime } = useTimeFormat();
  const status = isNotePending ? 'updating' : note && formatRecentTime(note.postedAt);
  return (
    <>
      <SectionLabel>{status ? `Desk note · ${status}` : 'Desk note'}</SectionLabel>
      <View className="gap-2">
        <Card className="gap-2.5">
          {note ? (
            note.paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))
          ) : (
            <Text tone="muted">
              {isNotePending
                ? 'The first note is on its way.'
                : 'A note follows the first headline on this market.'}
            </Text>
          )}
        </Card>
        {note?.isExcerpt && (
          <LockCard
            title="Read the full note"
            message="The evidence, the price, and when the lean runs out."
          />
        )}
      </View>
    </>
  );
}
