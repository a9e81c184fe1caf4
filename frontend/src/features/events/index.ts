export { EventContent, MarketChips } from './event-content';
export { describePublishers, describeReactions } from './event-text';
export { STRUCK_STYLE, TimedRow, TimedRowFooter } from './timed-row';
export { buildReportDigest } from './report-digest';
