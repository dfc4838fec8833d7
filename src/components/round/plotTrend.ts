interface Plot {
  width: number;
  top: number;
  bottom: number;
  labelWidth: number;
}

interface TrendPoint {
  x: number;
  y: number;
  total: number;
  lowest: boolean;
  /** The side that the line leaves clear; null where a label would touch a more telling one. */
  label: 'above' | 'below' | null;
}

/** Keeps a difference of a stroke or two from looking like a cliff. */
const LEAST_RANGE = 8;

/** Places two or more totals, oldest on the left. */
export function plotTrend(totals: number[], { width, top, bottom, labelWidth }: Plot): TrendPoint[] {
  const [low, high] = [Math.min(...totals), Math.max(...totals)];
  const perStroke = (bottom - top) / Math.max(high - low, LEAST_RANGE);
  const step = (width - labelWidth) / (totals.length - 1);

  const labelled: number[] = [];
  for (const index of [totals.length - 1, totals.indexOf(low), 0, totals.indexOf(high), ...totals.keys()]) {
    if (labelled.every((other) => Math.abs(other - index) * step >= labelWidth)) labelled.push(index);
  }

  return totals.map((total, index) => {
    const neighbours = (totals[index - 1] ?? total) + (totals[index + 1] ?? total);
    return {
      total,
      x: labelWidth / 2 + index * step,
      y: (top + bottom) / 2 - (total - (low + high) / 2) * perStroke,
      lowest: total === low,
      label: !labelled.includes(index) ? null : 2 * total >= neighbours ? 'above' : 'below',
    };
  });
}
