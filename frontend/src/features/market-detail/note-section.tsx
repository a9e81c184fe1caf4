import { View } from 'react-native';

import type { MarketDetail } from '@/generated';
import { Card, LockCard, SectionLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

export function NoteSection({ detail: { note } }: { detail: MarketDetail }) {
  const { formatRecentTime } = useTimeFormat();
  return (
    <>
      <SectionLabel>
        {note ? `Desk note · ${formatRecentTime(note.postedAt)}` : 'Desk note'}
      </SectionLabel>
      <View className="gap-2">
        <Card className="gap-2.5">
          {note ? (
            note.paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))
          ) : (
            <Text tone="muted">A note follows the next headline on this market.</Text>
          )}
        </Card>
        {note?.isExcerpt && (
          <LockCard
            title="Read the full note"
            message="The other side, what is due, and when the lean runs out."
          />
        )}
      </View>
    </>
  );
}
