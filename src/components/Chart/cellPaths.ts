export interface CellPath {
  colour: number;
  d: string;
}

/** Collects rows of coloured cells as one path a colour, which SVG draws far faster than rects. */
export class CellPaths {
  private readonly byColour: string[] = [];

  constructor(private readonly edges: readonly number[]) {}

  /** Cells whose colour is `blank` are left out. */
  addRow(colours: Uint8Array, top: number, height: number, blank: number): void {
    const { byColour, edges } = this;
    for (let first = 0, end = 1; first < colours.length; first = end++) {
      const colour = colours[first];
      while (end < colours.length && colours[end] === colour) end++;
      if (colour === blank) continue;
      const cell = `M${edges[first]} ${top}H${edges[end]}v${height}H${edges[first]}z`;
      byColour[colour] = (byColour[colour] ?? '') + cell;
    }
  }

  get paths(): CellPath[] {
    return this.byColour.flatMap((d, colour) => [{ colour, d }]);
  }
}
