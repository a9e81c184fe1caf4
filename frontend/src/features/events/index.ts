export { EventContent, MarketChips } from './event-content';
export { EventSkeleton } from './event-skeleton';
export { describePublishers, describeReactions } from './event-text';
export { STRUCK_STYLE, TimedRow, TimedRowFooter } from './timed-row';
export { buildReportDigest } from './report-digest';
