import { clamp } from '../../services/units';

/** Left edges for labels centred on `xs`, pushed apart just enough and kept within `width`. */
export function spreadLabels(xs: number[], labelWidth: number, width: number): number[] {
  const order = xs.map((_, index) => index).sort((a, b) => xs[a] - xs[b]);
  const lefts = new Array<number>(xs.length);
  let earliest = 0;
  order.forEach((index, rank) => {
    const latest = width - (xs.length - rank) * labelWidth;
    lefts[index] = clamp(xs[index] - labelWidth / 2, earliest, latest);
    earliest = lefts[index] + labelWidth;
  });
  return lefts;
}
