export const MAX_WINDOW = 15;
export const WINDOWS = [1, 3, 5, 7, 9, 11, 13, MAX_WINDOW];
export const MAX_BIAS_DB = 2.5;
export const MAX_BIAS_CONSTANT = 10;

/** The share of the constant that a window earns. */
export function biasShare(window: number): number {
  return Math.log2(window) / Math.log2(MAX_WINDOW);
}

/** What is added to the median, which lies under the mean noise power. */
export function biasDb(window: number, constant: number): number {
  return Math.min(MAX_BIAS_DB, constant * biasShare(window));
}

/** Picks a window's own from the constants that Measure found for all of them. */
export function constantFor(measured: readonly number[], window: number): number {
  return measured[WINDOWS.indexOf(window)];
}
