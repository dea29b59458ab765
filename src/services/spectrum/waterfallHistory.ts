export interface WaterfallRow {
  completedAt: number;
  levels: Uint8Array;
}

/** A ring of the newest rows, numbered from the start of the scan. */
export class WaterfallHistory {
  private readonly ring: WaterfallRow[] = [];
  /** How many rows the scan has made, dropped ones included. */
  total = 0;

  constructor(readonly depth: number) {}

  add(row: WaterfallRow): void {
    this.ring[this.total++ % this.depth] = row;
  }

  row(number: number): WaterfallRow | undefined {
    const isHeld = number >= 0 && number < this.total && number >= this.total - this.depth;
    return isHeld ? this.ring[number % this.depth] : undefined;
  }
}
