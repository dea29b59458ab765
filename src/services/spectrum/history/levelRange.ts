/** History is kept in absolute levels, over all that an amplitude window can show. */
export const LOWEST_DBM = -150;
export const HIGHEST_DBM = 40;

export interface AmplitudeWindow {
  ampTopDbm: number;
  ampBottomDbm: number;
}
