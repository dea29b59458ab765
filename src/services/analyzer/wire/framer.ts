import {
  announces,
  DUMP,
  EARLY_END,
  endsWith,
  greetingStart,
  LINE_END,
  MAX_TEXT_BYTES,
  parseMessage,
  STANDARD_POINTS,
  SWEEP_MARK,
  sweepHeaderLength,
  TEXT_MARK,
} from './messages';

interface TextLine {
  start: number;
  /** The point count, on a configuration line. */
  points?: number;
  /** Too long and exact for samples to spell by chance. */
  isUnmistakable: boolean;
}

const NEEDS_MORE = -1;
const NOT_A_SWEEP = 0;
const LINE_FEED = 0x0a;
/** Room for any sweep that the app asks for, so that a damaged one comes out as one line. */
const MAX_LOOSE_BYTES = 4096;

/**
 * Cuts the byte stream into lines: whole messages, or runs of bytes that fit none. A sweep is
 * known by its header and the last configuration's point count, since its samples may be any byte.
 */
export class Framer {
  private buffer = new Uint8Array(1024);
  /** The line in the making runs from `lineStart` to `cursor`; unread bytes follow up to `end`. */
  private lineStart = 0;
  private cursor = 0;
  private end = 0;
  /** How much of the sweep at `cursor` has been searched, as it trickles in. */
  private searched = 0;
  private points = STANDARD_POINTS;

  constructor(private readonly onLine: (line: Uint8Array) => void) {}

  get unfinishedLine(): Uint8Array {
    return this.buffer.slice(this.lineStart, this.end);
  }

  push(chunk: Uint8Array): void {
    this.append(chunk);
    while (this.cursor < this.end) {
      const length = this.buffer[this.cursor] === SWEEP_MARK ? this.sweepLength() : NOT_A_SWEEP;
      if (length === NEEDS_MORE) return;
      this.searched = 0;
      if (length === NOT_A_SWEEP) {
        this.takeLooseByte();
      } else {
        this.emitUpTo(this.cursor);
        this.cursor += length;
        this.emitUpTo(this.cursor);
      }
    }
  }

  private append(chunk: Uint8Array): void {
    if (this.end + chunk.length > this.buffer.length) {
      const unfinished = this.buffer.subarray(this.lineStart, this.end);
      this.buffer = new Uint8Array(1024 + 2 * unfinished.length + chunk.length);
      this.buffer.set(unfinished);
      this.cursor -= this.lineStart;
      this.end -= this.lineStart;
      this.lineStart = 0;
    }
    this.buffer.set(chunk, this.end);
    this.end += chunk.length;
  }

  /** Of the sweep or screen dump at `cursor`. */
  private sweepLength(): number {
    const { buffer, cursor } = this;
    const available = this.end - cursor;
    if (available < 2) return NEEDS_MORE;
    const isDump = buffer[cursor + 1] === DUMP.type;
    const header = isDump ? DUMP.headerBytes : sweepHeaderLength(buffer[cursor + 1]);
    if (header === 0) return NOT_A_SWEEP;
    if (available < header) return NEEDS_MORE;
    if (!isDump && !announces(buffer, cursor, this.points)) return NOT_A_SWEEP;

    const body = header + (isDump ? DUMP.bytes : this.points);
    const whole = body + LINE_END.length;
    const longest = body + EARLY_END.length;
    const limit = Math.min(available, longest);
    for (let length = Math.max(header, this.searched) + 1; length <= limit; length++) {
      const last = buffer[cursor + length - 1];
      if (last === 0 && endsWith(buffer, cursor + length, EARLY_END)) return length;
      if (last === LINE_FEED && endsWith(buffer, cursor + length, LINE_END)) {
        // A sweep that lost its tail must not take the lines after it for samples.
        if (this.textEndingAt(cursor, cursor + length)?.isUnmistakable) return NOT_A_SWEEP;
        if (length === whole) return length;
      }
    }
    this.searched = limit;
    return available < longest ? NEEDS_MORE : NOT_A_SWEEP;
  }

  private takeLooseByte(): void {
    const { buffer } = this;
    const last = buffer[this.cursor++];
    const length = this.cursor - this.lineStart;
    if (last === LINE_FEED && length > 1 && endsWith(buffer, this.cursor, LINE_END)) {
      const text = this.textEndingAt(this.lineStart, this.cursor);
      this.points = text?.points ?? this.points;
      if (text) this.emitUpTo(text.start);
      this.emitUpTo(this.cursor);
    } else if (last === 0 && endsWith(buffer, this.cursor, EARLY_END)) {
      this.emitUpTo(this.cursor);
    } else if (length > MAX_LOOSE_BYTES) {
      // A sound line may be beginning in its tail.
      this.emitUpTo(this.cursor - MAX_TEXT_BYTES);
    }
  }

  /** The sound text message that ends at `end`, whatever came before it. */
  private textEndingAt(from: number, end: number): TextLine | undefined {
    const tail = this.buffer.subarray(Math.max(from, end - MAX_TEXT_BYTES), end);
    const greeting = greetingStart(tail);
    const mark = Math.max(greeting, tail.lastIndexOf(TEXT_MARK));
    if (mark < 0) return undefined;
    const message = parseMessage(tail.subarray(mark));
    if (message.kind === 'malformed') return undefined;
    const points = message.kind === 'configuration' ? message.configuration.points : undefined;
    const isUnmistakable = greeting >= 0 || points !== undefined;
    return { start: end - tail.length + mark, points, isUnmistakable };
  }

  private emitUpTo(end: number): void {
    if (end === this.lineStart) return;
    const line = this.buffer.slice(this.lineStart, end);
    this.lineStart = end;
    this.onLine(line);
  }
}
