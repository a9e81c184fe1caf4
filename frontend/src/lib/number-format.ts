export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';

const formatters = new Map<number, Intl.NumberFormat>();

function getFormatter(fractionDigits: number): Intl.NumberFormat {
  const formatter =
    formatters.get(fractionDigits) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(fractionDigits, formatter);
  return formatter;
}

function formatWithSign(value: number, fractionDigits: number, positiveSign: string): string {
  const magnitude = getFormatter(fractionDigits).format(Math.abs(value));
  const isRoundedToZero = !/[1-9]/.test(magnitude);
  if (isRoundedToZero) return magnitude;
  return `${value < 0 ? MINUS_SIGN : positiveSign}${magnitude}`;
}

/** `formatNumber(2684.1, 2)` is "2,684.10". */
export function formatNumber(value: number, fractionDigits = 0): string {
  return formatWithSign(value, fractionDigits, '');
}

/** "+52", "−9" or "0". */
export function formatSigned(value: number, fractionDigits = 0): string {
  return formatWithSign(value, fractionDigits, '+');
}

/** `formatSignedPercent(-0.21)` is "−0.21%". A missing `percent` is a dash. */
export function formatSignedPercent(
  percent: number | null | undefined,
  fractionDigits = 2,
): string {
  return typeof percent === 'number' ? `${formatSigned(percent, fractionDigits)}%` : MISSING_VALUE;
}

/** `formatShare(0.31)` is "31%". */
export function formatShare(share: number): string {
  return `${formatNumber(share * 100)}%`;
}

/** "1 headline" or "11 headlines". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
