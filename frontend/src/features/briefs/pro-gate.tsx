import type { ReactNode } from 'react';

import { useMe } from '@/hooks/me';
import { ListCard, ListRow, LockCard, Screen, SectionLabel, StackHeader } from '@/components/ui';

const BRIEF_CONTENTS = [
  { icon: 'brief', title: 'What happened', subtitle: 'The main events, and how prices reacted.' },
  { icon: 'focus', title: 'What changed', subtitle: 'The lean on each of your markets, and why.' },
  { icon: 'bell', title: 'Which reads posted', subtitle: 'Every strong read on your markets.' },
  { icon: 'record', title: 'How earlier reads did', subtitle: 'Hits and misses at 24 hours.' },
] as const;

/** Renders `children` on Pro. On the free plan it describes briefs and requests none. */
export function ProGate({ children }: { children: ReactNode }) {
  if (useMe().data?.plan !== 'free') return children;
  return (
    <Screen header={<StackHeader title="Market Briefs" subtitle="Every 4 hours" />}>
      <LockCard
        title="Market Briefs are part of Pro"
        message="Catch up on four hours of news in a minute."
        className="mt-2"
      />
      <SectionLabel>In every brief</SectionLabel>
      <ListCard>
        {BRIEF_CONTENTS.map((content) => (
          <ListRow key={content.title} {...content} />
        ))}
      </ListCard>
    </Screen>
  );
}
