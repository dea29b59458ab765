export const MAX_WINDOW = 15;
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
