/** Options for `fc.assert`: the same cases on every run, so that a failure can be had again. */
export const seeded = (numRuns = 100) => ({ seed: 20_171_201, numRuns });
