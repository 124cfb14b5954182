import { datesIn } from './dates';

test("times are in the marketplace's zone, and calendar days never shift", () => {
  const dates = datesIn('America/Los_Angeles');
  expect(dates.date('2026-03-01T03:30:00Z')).toBe('Feb 28, 2026');
  expect(dates.time('2026-03-01T03:30:00Z')).toMatch(/^7:30\sPM$/);
  expect(dates.day('2026-03-01')).toBe('Mar 1, 2026');
});
