import type { Palette } from '../store/saved/savedState';

export const PALETTE_SIZE = 32;

// Viridis and inferno are Stéfan van der Walt's and Nathaniel Smith's colour maps (CC0),
// sampled at even steps.
const STOPS: Record<Palette, number[]> = {
  viridis: [
    0x440154, 0x472d7b, 0x3b528b, 0x2c728e, 0x21918c, 0x28ae80, 0x5ec962, 0xaddc30, 0xfde725,
  ],
  inferno: [
    0x000004, 0x210c4a, 0x57106e, 0x8a226a, 0xbc3754, 0xe45a31, 0xf98e09, 0xf9cb35, 0xfcffa4,
  ],
  grey: [0x000000, 0xffffff],
};

function lookUpTable(stops: number[]): string[] {
  return Array.from({ length: PALETTE_SIZE }, (_, index) => {
    const position = (index / (PALETTE_SIZE - 1)) * (stops.length - 1);
    const [below, above] = [stops[Math.floor(position)], stops[Math.ceil(position)]];
    const channels = [16, 8, 0].map((shift) => {
      const [from, to] = [(below >> shift) & 0xff, (above >> shift) & 0xff];
      return Math.round(from + (to - from) * (position % 1));
    });
    return `rgb(${channels.join(',')})`;
  });
}

/** From the bottom of the amplitude window to its top. */
export const Palettes: Record<Palette, string[]> = {
  viridis: lookUpTable(STOPS.viridis),
  inferno: lookUpTable(STOPS.inferno),
  grey: lookUpTable(STOPS.grey),
};
