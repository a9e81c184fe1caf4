import type { GradeResult, MarketRow } from '@/generated';
import { ChaseBadge } from '@/components/ui';
import {
  describePublishers,
  EventContent,
  MarketChips,
  TimedRow,
  TimedRowFooter,
} from '@/features/events';
import { openHeadline } from '@/lib/navigation';

import type { EventEntry } from './entries';
import { describeChange, getLiveFigures, isBoardRead } from './read-presenter';
import { ReadLine } from './read-rows';
import { SupersededLink } from './superseded-link';

type Markets = ReadonlyMap<string, MarketRow>;

/** Returns the event's markets, then those known only from its reads. */
function listMarkets({ event, stories, strongReads }: EventEntry) {
  const markets = [...event.markets, ...stories, ...strongReads];
  return markets.filter(
    ({ symbol }, index) => markets.findIndex((market) => market.symbol === symbol) === index,
  );
}

/** Returns the heaviest market's move since the event, or the move behind a story's Board badge. */
function findReaction({ event, stories }: EventEntry, markets: Markets) {
  for (const story of stories) {
    const market = markets.get(story.symbol);
    const figures = getLiveFigures(story, market);
    if (figures.chaseStatus && isBoardRead(story, market)) {
      return { ...figures, symbol: story.symbol, caption: 'since read' };
    }
  }
  const heaviestMarket = event.markets.at(0);
  return heaviestMarket && { ...heaviestMarket, chaseStatus: null, caption: 'since' };
}

type EventRowProps = {
  entry: EventEntry;
  results: ReadonlyMap<string, GradeResult>;
  /** The Board's live rows, by symbol. */
  markets: Markets;
};

export function EventRow({ entry, results, markets }: EventRowProps) {
  const { event, stories, strongReads } = entry;
  const reads = [...stories, ...strongReads];
  const isSuperseded = reads.length > 0 && reads.every(({ supersededAt }) => supersededAt);
  const correctedStory = stories.find(({ supersededById }) => supersededById) ?? stories.at(0);
  const eventMarkets = listMarkets(entry);

  // A strong read's own line gives its market's direction and move.
  const hasReadLine = (symbol: string) => strongReads.some((read) => read.symbol === symbol);
  const candidate = findReaction(entry, markets);
  const reaction = candidate && !hasReadLine(candidate.symbol) ? candidate : undefined;
  const change =
    reaction && describeChange(reaction.changePct, reaction.caption, markets.get(reaction.symbol));

  return (
    <>
      <TimedRow
        time={entry.time}
        onPress={() => openHeadline(event.headlineId, eventMarkets.at(0)?.symbol)}
      >
        <EventContent
          event={event}
          isSuperseded={isSuperseded && !event.isMajor}
          details={[describePublishers(event.publishers), change && `${reaction.symbol} ${change}`]}
        >
          <MarketChips markets={eventMarkets.filter(({ symbol }) => !hasReadLine(symbol))}>
            {reaction?.chaseStatus && <ChaseBadge status={reaction.chaseStatus} />}
          </MarketChips>
        </EventContent>
      </TimedRow>
      {(strongReads.length > 0 || correctedStory?.supersededAt) && (
        <TimedRowFooter>
          {correctedStory && <SupersededLink read={correctedStory} />}
          {strongReads.map((read) => (
            <ReadLine
              key={read.id}
              read={read}
              result={results.get(read.id)}
              market={markets.get(read.symbol)}
            />
          ))}
        </TimedRowFooter>
      )}
    </>
  );
}
