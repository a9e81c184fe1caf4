/** Arranges reads and events into the Timeline's rows. It runs here, since an event can span pages. */

import { millisecondsInMinute } from 'date-fns/constants';

import type {
  EventDigest,
  LockedRead,
  TimelineKind,
  TimeZoneChoice,
  VisibleRead,
} from '@/generated';
import { buildReportDigest } from '@/features/events/report-digest';
import { createTimeFormat } from '@/lib/time-format';

import type { TimelineRead } from './live-reads';

/** A strong read that posts later than this after its event began gets a row of its own. */
const MAX_JOIN_DELAY_MS = 30 * millisecondsInMinute;

type EntryBase = { id: string; time: number };

export type EventEntry = EntryBase & {
  type: 'event';
  event: EventDigest;
  stories: VisibleRead[];
  strongReads: VisibleRead[];
};
export type ReadEntry = EntryBase & { type: 'read'; read: VisibleRead };
export type LockedEntry = EntryBase & { type: 'locked'; read: LockedRead };
export type FoldEntry = EntryBase & { type: 'fold'; reads: VisibleRead[]; isOpen: boolean };
export type TimelineEntry = EventEntry | ReadEntry | LockedEntry | FoldEntry;

type EntryInput = {
  reads: TimelineRead[];
  events: EventDigest[];
  kind: TimelineKind | undefined;
  strongReadDelayMs: number;
};

function isRetracted(read: VisibleRead): boolean {
  return read.isLeadWithdrawn || (read.kind === 'story' && read.supersededAt !== null);
}

/** Whether the read's report only mentions its market, to which `event` gives no direction. */
function isUnrelatedMarket(read: VisibleRead, event: EventDigest | undefined): boolean {
  if (!event) return false;
  return !event.markets.some(
    ({ symbol, direction }) => symbol === read.symbol && direction !== 'neutral',
  );
}

/** A corrected or unrelated report stays apart from its event. A saved read may lack `eventId`. */
function getGroupId(read: VisibleRead, eventsById: ReadonlyMap<string, EventDigest>): string {
  const isApart =
    !read.eventId || isRetracted(read) || isUnrelatedMarket(read, eventsById.get(read.eventId));
  return isApart ? `headline-${read.headlineId}` : read.eventId;
}

/** Stands in for an event that is not loaded yet, and for a corrected or unrelated report. */
function buildEventFromRead(read: VisibleRead, id: string): EventDigest {
  return buildReportDigest({
    id,
    headlineId: read.headlineId,
    title: read.title,
    firstPublishedAt: read.postedAt,
    isWithdrawn: isRetracted(read),
  });
}

function canJoinEvent(read: VisibleRead, event: EventDigest, stories: VisibleRead[]): boolean {
  if (read.triggerType !== 'headline' || (read.isRepeat && !event.isMajor)) return false;
  const delayMs = Date.parse(read.postedAt) - Date.parse(event.firstPublishedAt);
  return delayMs <= MAX_JOIN_DELAY_MS || stories.some(({ postedAt }) => postedAt === read.postedAt);
}

/** Returns one entry for each event, and one for each strong read that joins none, newest first. */
export function buildEntries({ reads, events, kind, strongReadDelayMs }: EntryInput) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const eventEntries = new Map<string, EventEntry>();
  const readEntries: (ReadEntry | LockedEntry)[] = [];
  const findEvent = (read: VisibleRead) => {
    const id = getGroupId(read, eventsById);
    return eventEntries.get(id)?.event ?? eventsById.get(id) ?? buildEventFromRead(read, id);
  };
  const addEventEntry = (event: EventDigest, readTime = Infinity) => {
    const time = event.isMajor ? Date.parse(event.firstPublishedAt) : readTime;
    const entry: EventEntry = eventEntries.get(event.id) ?? {
      type: 'event',
      id: event.id,
      time,
      event,
      stories: [],
      strongReads: [],
    };
    entry.time = Math.min(entry.time, time);
    eventEntries.set(event.id, entry);
    return entry;
  };

  for (const event of eventsById.values()) {
    if (!kind && event.isMajor && !event.isWithdrawn) addEventEntry(event);
  }
  for (const read of reads) {
    if (read.isLocked || read.kind !== 'story') continue;
    addEventEntry(findEvent(read), Date.parse(read.postedAt)).stories.push(read);
  }
  for (const read of reads) {
    if (read.isLocked) {
      const time = Date.parse(read.unlocksAt) - strongReadDelayMs;
      readEntries.push({ type: 'locked', id: read.id, time, read });
    } else if (read.kind === 'strong') {
      const [event, time] = [findEvent(read), Date.parse(read.postedAt)];
      if (canJoinEvent(read, event, eventEntries.get(event.id)?.stories ?? [])) {
        addEventEntry(event, time).strongReads.push(read);
      } else {
        readEntries.push({ type: 'read', id: read.id, time, read });
      }
    }
  }
  // Ids increase with creation time.
  return [...readEntries, ...eventEntries.values()].sort(
    (first, second) => second.time - first.time || (second.id > first.id ? 1 : -1),
  );
}

function isRoutine(entry: TimelineEntry): entry is ReadEntry {
  if (entry.type !== 'read') return false;
  const { triggerType, isRepeat } = entry.read;
  return triggerType === 'expiry' || (isRepeat && triggerType === 'headline');
}

/**
 * Replaces each run of expiry reads and repeats within a day by one line.
 * A line is open, and followed by its reads, when `openReadIds` has one of them.
 */
export function foldEntries(
  entries: TimelineEntry[],
  openReadIds: ReadonlySet<string>,
  timeZone: TimeZoneChoice,
): TimelineEntry[] {
  const { formatDate } = createTimeFormat(timeZone, 0);
  const groups: (TimelineEntry | ReadEntry[])[] = [];
  for (const entry of entries) {
    const run = groups.at(-1);
    if (!isRoutine(entry)) groups.push(entry);
    else if (Array.isArray(run) && formatDate(run[0].time) === formatDate(entry.time))
      run.push(entry);
    else groups.push([entry]);
  }
  return groups.flatMap((group) => {
    if (!Array.isArray(group)) return [group];
    const [{ id, time }] = group;
    const reads = group.map(({ read }) => read);
    const isOpen = reads.some((read) => openReadIds.has(read.id));
    const fold: FoldEntry = { type: 'fold', id: `fold-${id}`, time, reads, isOpen };
    return isOpen ? [fold, ...group] : [fold];
  });
}
