import {
  announces,
  DUMP,
  EARLY_END,
  endsWith,
  LINE_END,
  MAX_TEXT_BYTES,
  parseMessage,
  STANDARD_POINTS,
  SWEEP_MARK,
  sweepHeaderLength,
} from './messages';

const NEEDS_MORE = -1;
const NOT_A_SWEEP = 0;
const LINE_FEED = 0x0a;
/** Room for any sweep that the app asks for, so that a damaged one comes out as one line. */
const MAX_LOOSE_BYTES = 4096;
/** Lines that begin too long and exact for samples to spell them by chance. */
const UNMISTAKABLE =
  /(\(C\) Ariel Rocholl|RF Explorer \d\d|#C2-M:\d{3},|#C2-[Ff]:\d{7},)[ -~]*\r\n$/;
/** A shorter line that has just made up for lost samples. */
const FILLED_WITH_TEXT = /((\r\n|[\r\n]#|#[A-Z]+:)[ -~]*|#a\d|DSP:\d)\r\n$/;

/**
 * Cuts the byte stream into lines: whole messages, or runs of bytes that fit none. A sweep is
 * known by its header and the last configuration's point count, since its samples may be any byte.
 */
export class Framer {
  /** It begins with the line in the making. The bytes from `cursor` on are unread. */
  private buffer = new Uint8Array();
  private cursor = 0;
  /** How much of the sweep at `cursor` has been searched, as it trickles in. */
  private searched = 0;
  private points = STANDARD_POINTS;

  constructor(private readonly onLine: (line: Uint8Array) => void) {}

  get unfinishedLine(): Uint8Array {
    return this.buffer;
  }

  push(chunk: Uint8Array): void {
    const unfinished = this.buffer;
    this.buffer = new Uint8Array(unfinished.length + chunk.length);
    this.buffer.set(unfinished);
    this.buffer.set(chunk, unfinished.length);
    while (this.cursor < this.buffer.length) {
      const length = this.buffer[this.cursor] === SWEEP_MARK ? this.sweepLength() : NOT_A_SWEEP;
      if (length === NEEDS_MORE) return;
      this.searched = 0;
      if (length === NOT_A_SWEEP) {
        this.takeLooseByte();
      } else {
        this.emitUpTo(this.cursor);
        this.emitUpTo((this.cursor = length));
      }
    }
  }

  /** Of the sweep or screen dump at `cursor`. */
  private sweepLength(): number {
    const { buffer, cursor } = this;
    const available = buffer.length - cursor;
    if (available < 2) return NEEDS_MORE;
    const isDump = buffer[cursor + 1] === DUMP.type;
    const header = isDump ? DUMP.headerBytes : sweepHeaderLength(buffer[cursor + 1]);
    if (header === 0) return NOT_A_SWEEP;
    if (available < header) return NEEDS_MORE;
    if (!isDump && !announces(buffer, cursor, this.points)) return NOT_A_SWEEP;

    const whole = header + (isDump ? DUMP.bytes : this.points) + LINE_END.length;
    const limit = Math.min(available, whole);
    for (let length = Math.max(header, this.searched) + 1; length <= limit; length++) {
      const last = buffer[cursor + length - 1];
      // An early end is told from samples by the text or header that follows it.
      const mayFollowEnd = !isDump && last >= 0x20 && last < 0x7f;
      if (mayFollowEnd && endsWith(buffer, cursor + length - 1, EARLY_END)) return length - 1;
      if (last === LINE_FEED && endsWith(buffer, cursor + length, LINE_END)) {
        // A sweep that lost its tail must not take the lines after it for samples.
        const tail = this.tailOf(cursor, cursor + length);
        if (UNMISTAKABLE.test(tail)) return NOT_A_SWEEP;
        if (length === whole && !FILLED_WITH_TEXT.test(tail)) return length;
      }
    }
    this.searched = limit;
    return available < whole ? NEEDS_MORE : NOT_A_SWEEP;
  }

  private takeLooseByte(): void {
    const { buffer } = this;
    const last = buffer[this.cursor++];
    if (last === LINE_FEED && endsWith(buffer, this.cursor, LINE_END)) {
      // A sound line of text counts, whatever came before it.
      const tail = this.tailOf(0, this.cursor);
      const mark = Math.max(0, tail.search(UNMISTAKABLE), tail.search(/(#|DSP:)[^#]*$/));
      const start = this.cursor - tail.length + mark;
      const message = parseMessage(buffer.subarray(start, this.cursor));
      if ('facts' in message) this.points = message.facts.configuration?.points ?? this.points;
      if (mark > 0 && message.kind !== 'malformed') this.emitUpTo(start);
      this.emitUpTo(this.cursor);
    } else if (last === 0 && endsWith(buffer, this.cursor, EARLY_END)) {
      this.emitUpTo(this.cursor);
    } else if (this.cursor > MAX_LOOSE_BYTES) {
      // A sound line may be beginning in its tail.
      this.emitUpTo(this.cursor - MAX_TEXT_BYTES);
    }
  }

  /** As much of the end of these bytes as a line of text can be. */
  private tailOf(from: number, end: number): string {
    return String.fromCharCode(...this.buffer.subarray(Math.max(from, end - MAX_TEXT_BYTES), end));
  }

  private emitUpTo(end: number): void {
    if (end === 0) return;
    const line = this.buffer.slice(0, end);
    this.buffer = this.buffer.subarray(end);
    this.cursor -= end;
    this.onLine(line);
  }
}
