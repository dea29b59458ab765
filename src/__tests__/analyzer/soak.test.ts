import { soak } from '../../../testkit/soak';

test('half an hour of faults and replugs keeps the layers right, and leaves nothing behind', async () => {
  const result = await soak(0.5, 100, 1);
  expect(result).toMatchObject({
    faults: 50,
    unhealed: 0,
    errors: 0,
    overflows: 0,
    wrongMaxHoldBins: 0,
    wrongDensityCounts: 0,
    // Data, attach, detach and failure.
    listeners: 4,
  });
  expect(result.timers).toBeLessThanOrEqual(4);
  expect(result.frames).toBeGreaterThan(13_000);
});
