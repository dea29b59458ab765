import * as fc from 'fast-check';

// Repeatable by default. SEED and RUNS explore further.
fc.configureGlobal({
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 100),
});
