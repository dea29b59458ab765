import type { Clock } from '../../clock';
import type { Message } from '../wire/messages';

/** What happened on the link lately. It holds no serial number. */
export interface ConnectionReport {
  /** States, commands, replies and the causes of errors, oldest first, in seconds since launch. */
  log: string[];
  /** The last bytes received, in base64. */
  bytes: string;
}

/** A wide scan makes many exchanges, so these are counted apart and push no event out. */
const MAX_ENTRIES = { event: 200, exchange: 400 };
const MAX_BYTES = 64 * 1024;
const MAX_SHOWN_BYTES = 100;
/** Sweeps mean nothing without the last of each of these before them. */
const CONTEXT_KINDS: Message['kind'][] = ['identity', 'configuration', 'calibration', 'inputStage'];
/** The start of a line that is known to hold no serial number: a tag, or fields of fixed width. */
const SAFE_START =
  /^(#C2-M:[\d,]{8}\d\d\.\d\d|#C2-[Ff]:([-+]?\d{1,8}\b,?){1,13}|#CAL:\d\d|#a\d|#C\+|DSP:\d|#S[ne]|#[A-Z][-\w]{1,4}:|\$[SszD]|RF Explorer|\(C\) Ariel Rocholl)/;
/** Where bytes were lost, a sweep may have taken a serial number's line for its samples. */
const LIKE_A_SERIAL = /[0-9A-Z]{6}\r\n/;

const latin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, (it) => String.fromCharCode(it)).join('');

/** Damage can put the serial number in any line, so letters and digits are masked unless safe. */
function withoutSerial(line: Uint8Array, kind?: Message['kind']): string {
  const text = latin1(line);
  if (kind === 'sweep' && !LIKE_A_SERIAL.test(text)) return text;
  const safe = SAFE_START.exec(text)?.[0] ?? '';
  const masked = safe + text.slice(safe.length).replace(/[0-9A-Za-z]/g, 'x');
  // Such a sweep must not be replayed with its masks for levels.
  return kind === 'sweep' ? masked.replace(/^\$./, '$x') : masked;
}

function printable(line: string): string {
  const text = line.replace(/\r\n$/, '');
  const escaped = text
    .slice(0, MAX_SHOWN_BYTES)
    .replace(/[^ -~]/g, (it) => `\\x${it.charCodeAt(0).toString(16).padStart(2, '0')}`);
  return text.length > MAX_SHOWN_BYTES ? `${escaped}… (${line.length} bytes)` : escaped;
}

/** A bounded record of the link, in memory only. */
export class ConnectionLog {
  private readonly startedAt: number;
  private readonly entries: { sort: keyof typeof MAX_ENTRIES; text: string }[] = [];
  private readonly counts = { event: 0, exchange: 0 };
  private readonly lines: { line: Uint8Array; kind: Message['kind'] }[] = [];
  private readonly context = new Map<Message['kind'], Uint8Array>();
  private bytes = 0;

  constructor(private readonly clock: Clock) {
    this.startedAt = clock.now();
  }

  note(text: string): void {
    this.add('event', text);
  }

  fault(doing: string, cause: unknown): void {
    this.note(`${doing} failed: ${String(cause).slice(0, 500)}`);
  }

  sent(bytes: Uint8Array): void {
    this.add('exchange', `sent ${printable(latin1(bytes))}`);
  }

  received(line: Uint8Array, { kind }: Message): void {
    if (kind !== 'sweep') this.add('exchange', `${kind} ${printable(withoutSerial(line))}`);
    this.lines.push({ line, kind });
    this.bytes += line.length;
    while (this.bytes - this.lines[0].line.length >= MAX_BYTES) {
      const [oldest] = this.lines.splice(0, 1);
      this.bytes -= oldest.line.length;
      if (CONTEXT_KINDS.includes(oldest.kind)) this.context.set(oldest.kind, oldest.line);
    }
  }

  report(unfinishedLine: Uint8Array): ConnectionReport {
    const texts = [
      ...Array.from(this.context.values(), (line) => withoutSerial(line)),
      ...this.lines.map(({ line, kind }) => withoutSerial(line, kind)),
      withoutSerial(unfinishedLine),
    ];
    return { log: this.entries.map(({ text }) => text), bytes: btoa(texts.join('')) };
  }

  private add(sort: keyof typeof MAX_ENTRIES, text: string): void {
    const { entries } = this;
    entries.push({
      sort,
      text: `${((this.clock.now() - this.startedAt) / 1000).toFixed(3)} ${text}`,
    });
    const oldest = entries.findIndex((it) => it.sort === sort);
    if (++this.counts[sort] > MAX_ENTRIES[sort]) entries.splice(oldest, 1);
  }
}
