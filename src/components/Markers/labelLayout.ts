import { clamp } from '../../services/units';

/** Left edges for labels centred on `xs`, pushed apart evenly to both sides and kept within `width`. */
export function spreadLabels(xs: number[], labelWidth: number, width: number): number[] {
  const order = xs.map((_, index) => index).sort((a, b) => xs[a] - xs[b]);
  // Where the first label would lie if the whole row were packed against this one.
  const starts = order.map((index, rank) => xs[index] - (rank + 0.5) * labelWidth);
  return xs.map((_, index) => {
    const rank = order.indexOf(index);
    const start = (Math.max(...starts.slice(0, rank + 1)) + Math.min(...starts.slice(rank))) / 2;
    return clamp(start, 0, width - xs.length * labelWidth) + rank * labelWidth;
  });
}
