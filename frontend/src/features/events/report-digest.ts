import type { EventDigest } from '@/generated';

type Report = Pick<EventDigest, 'headlineId' | 'title' | 'firstPublishedAt'> & Partial<EventDigest>;

/** Presents one report as an ordinary event, where its event's own digest does not apply. */
export function buildReportDigest(report: Report): EventDigest {
  return {
    id: report.headlineId,
    isMajor: false,
    isWithdrawn: false,
    isCommentary: false,
    publishers: [],
    markets: [],
    ...report,
  };
}
