import { expect, it } from 'vitest';

import { getRetryDelayMs } from './retry-delay';

it('doubles the delay up to one minute', () => {
  const delays = [1, 2, 3, 7, 2000].map((failureCount) => getRetryDelayMs(failureCount));

  expect(delays).toEqual([1_000, 2_000, 4_000, 60_000, 60_000]);
});

it('waits at least as long as Retry-After', () => {
  expect(getRetryDelayMs(1, 90_000)).toBe(90_000);
});
