import type { CountedLine } from '@marketplace/contract';

export interface CountReview {
  /** What needs a look comes first: stale lines, late entries, then the largest differences. */
  lines: CountedLine[];
  matching: number;
  differing: number;
  stale: number;
  value: number;
  withoutCost: number;
}

const urgency = (line: CountedLine): number =>
  line.stale ? 2 : line.movesSince.length > 0 ? 1 : 0;

export function summariseCount(reviewed: CountedLine[]): CountReview {
  const applying = reviewed.filter((line) => !line.stale);
  const differing = applying.filter((line) => line.difference !== 0);
  return {
    lines: [...reviewed].sort(
      (a, b) => urgency(b) - urgency(a) || Math.abs(b.difference) - Math.abs(a.difference),
    ),
    matching: applying.length - differing.length,
    differing: differing.length,
    stale: reviewed.length - applying.length,
    value: differing.reduce((sum, line) => sum + (line.value ?? 0), 0),
    withoutCost: differing.filter((line) => line.value === null).length,
  };
}
