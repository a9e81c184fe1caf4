import type { LockedRead, TimelineKind, VisibleRead } from '@/generated';

export type TimelineRead = LockedRead | VisibleRead;

export type TimelineFilter = { kind?: TimelineKind; symbol?: string };

function matchesKind(read: TimelineRead, kind: TimelineKind | undefined): boolean {
  if (!kind) return true;
  if (read.isLocked) return kind === 'strong';
  return kind === 'superseded' ? read.supersededAt !== null : read.kind === kind;
}

/** A read only moves forward: locked, then visible, then superseded. */
function getStage(read: TimelineRead | undefined): number {
  if (!read) return 0;
  if (read.isLocked) return 1;
  return read.supersededAt === null ? 2 : 3;
}

/** Returns the `arrivals` that are new, or at a later stage than in `loadedReads`. */
export function listUnloadedArrivals(loadedReads: TimelineRead[], arrivals: TimelineRead[]) {
  const loadedReadsById = new Map(loadedReads.map((read) => [read.id, read]));
  return arrivals.filter(
    (arrival) => getStage(arrival) > getStage(loadedReadsById.get(arrival.id)),
  );
}

type MergeInput = {
  /** Newest first. */
  loadedReads: TimelineRead[];
  hasNextPage: boolean;
  /** The socket's reads, in any order. */
  arrivals: TimelineRead[];
  kind: TimelineKind | undefined;
};

/** Returns each read of `loadedReads` and `arrivals` once, at its latest stage. */
export function mergeArrivals({ loadedReads, hasNextPage, arrivals, kind }: MergeInput) {
  const reads = new Map(loadedReads.map((read) => [read.id, read]));
  const oldestRead = hasNextPage ? loadedReads.findLast((read) => !read.isLocked) : undefined;
  const isOnUnloadedPage = (read: TimelineRead) =>
    oldestRead !== undefined &&
    !read.isLocked &&
    !reads.has(read.id) &&
    Date.parse(read.postedAt) < Date.parse(oldestRead.postedAt);
  for (const arrival of arrivals) {
    const isLater = getStage(arrival) > getStage(reads.get(arrival.id));
    if (isLater && matchesKind(arrival, kind) && !isOnUnloadedPage(arrival)) {
      reads.set(arrival.id, arrival);
    }
  }
  return [...reads.values()];
}

export function findNextUnlockTime(reads: TimelineRead[]): string | undefined {
  return reads
    .filter((read) => read.isLocked)
    .map((read) => read.unlocksAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second))[0];
}
