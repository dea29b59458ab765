export interface CellPath {
  colour: number;
  /** The height of its cells, to be given as the width of its stroke. */
  height: number;
  d: string;
}

/**
 * Collects rows of coloured cells as a few stroked paths. A run of cells is one short dash, which
 * costs SVG a third of what a filled outline does, and far less than a rect.
 */
export class CellPaths {
  private readonly byKind = new Map<string, CellPath>();

  constructor(private readonly edges: readonly number[]) {}

  /** Cells whose colour is `blank` are left out. */
  addRow(colours: Uint8Array, top: number, height: number, blank: number): void {
    const { edges } = this;
    const dashes: (string[] | undefined)[] = [];
    const pens: number[] = [];
    for (let first = 0, end = 1; first < colours.length; first = end++) {
      const colour = colours[first];
      while (end < colours.length && colours[end] === colour) end++;
      if (colour === blank) continue;
      const gap = edges[first] - (pens[colour] ?? 0);
      (dashes[colour] ??= []).push(`m${gap} 0h${edges[end] - edges[first]}`);
      pens[colour] = edges[end];
    }
    dashes.forEach((row, colour) => {
      const kind = `${colour} ${height}`;
      const before = this.byKind.get(kind)?.d ?? '';
      this.byKind.set(kind, {
        colour,
        height,
        d: `${before}M0 ${top + height / 2}${row?.join('')}`,
      });
    });
  }

  get paths(): CellPath[] {
    return [...this.byKind.values()];
  }
}
