import { subMinutes } from 'date-fns';

import type { GetReadResponse, TimelineKind, VisibleRead } from '@/generated';

export type TimelineRead = GetReadResponse;

export type TimelineFilter = { kind?: TimelineKind; symbol?: string };

const UNLOCK_DELAY_MINUTES = 60;

/** Returns the posting time in epoch milliseconds. A locked read carries only its unlock time. */
export function getPostedTime(read: TimelineRead): number {
  return read.isLocked
    ? subMinutes(read.unlocksAt, UNLOCK_DELAY_MINUTES).getTime()
    : Date.parse(read.postedAt);
}

function isVisibleStrongRead(read: TimelineRead): read is VisibleRead {
  return !read.isLocked && read.kind === 'strong';
}

function matchesKind(read: TimelineRead, kind: TimelineKind | undefined): boolean {
  if (!kind) return true;
  if (read.isLocked) return kind === 'strong';
  return kind === 'superseded' ? read.supersededAt !== null : read.kind === kind;
}

/** The server's order: by posting time, then by id. */
function isNewer(read: TimelineRead, other: TimelineRead): boolean {
  const difference = getPostedTime(read) - getPostedTime(other);
  return difference === 0 ? read.id > other.id : difference > 0;
}

function supersedePreviousRead(reads: TimelineRead[], successor: VisibleRead): TimelineRead[] {
  return reads.map((read) =>
    isVisibleStrongRead(read) &&
    read.symbol === successor.symbol &&
    read.supersededAt === null &&
    isNewer(successor, read)
      ? { ...read, supersededAt: successor.postedAt, supersededById: successor.id }
      : read,
  );
}

function addArrival(reads: TimelineRead[], arrival: TimelineRead, hasNextPage: boolean) {
  const otherReads = reads.filter(({ id }) => id !== arrival.id);
  const nextIndex = otherReads.findIndex((read) => isNewer(arrival, read));
  const belongsToUnloadedPage = hasNextPage && nextIndex < 0 && otherReads.length === reads.length;
  if (belongsToUnloadedPage) return reads;
  const index = nextIndex < 0 ? otherReads.length : nextIndex;
  const merged = [...otherReads.slice(0, index), arrival, ...otherReads.slice(index)];
  return isVisibleStrongRead(arrival) ? supersedePreviousRead(merged, arrival) : merged;
}

/** Returns the `arrivals` that add something to `loadedReads`: a new read, or an unlocked one. */
export function listUnloadedArrivals(loadedReads: TimelineRead[], arrivals: TimelineRead[]) {
  const loadedReadsById = new Map(loadedReads.map((read) => [read.id, read]));
  return arrivals.filter(({ id, isLocked }) => {
    const loadedRead = loadedReadsById.get(id);
    return !loadedRead || (loadedRead.isLocked && !isLocked);
  });
}

type MergeInput = {
  loadedReads: TimelineRead[];
  hasNextPage: boolean;
  /** The socket's reads, in order of arrival. */
  arrivals: TimelineRead[];
  kind: TimelineKind | undefined;
};

/** Returns `loadedReads` with `arrivals` merged in, newest first. */
export function mergeArrivals({ loadedReads, hasNextPage, arrivals, kind }: MergeInput) {
  return listUnloadedArrivals(loadedReads, arrivals)
    .filter((arrival) => matchesKind(arrival, kind))
    .reduce((reads, arrival) => addArrival(reads, arrival, hasNextPage), loadedReads);
}

/** Returns the earliest unlock time among `reads`, which are newest first. */
export function findNextUnlockTime(reads: TimelineRead[]): string | undefined {
  return reads.filter((read) => read.isLocked).at(-1)?.unlocksAt;
}
