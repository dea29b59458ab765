import type { Clock } from '../../clock';
import type { LinkError } from '../linkErrors';
import type { Message } from '../wire/messages';

/** What happened on the link lately. It holds no serial number. */
export interface ConnectionReport {
  /** States, commands, replies and the causes of errors, oldest first, in seconds since launch. */
  log: string[];
  /** The last bytes received, in base64. */
  bytes: string;
}

interface Entry {
  order: number;
  at: number;
  /** Bytes are turned into text only for a report. */
  what: string | Uint8Array;
  mark?: string;
}

/** A wide scan makes many exchanges, so these are kept apart and push no event out. */
const MAX_EVENTS = 200;
const MAX_EXCHANGES = 400;
const MAX_BYTES = 64 * 1024;
const MAX_SHOWN_BYTES = 100;
/** Sweeps mean nothing without the last of each of these before them. */
const CONTEXT_KINDS: Message['kind'][] = ['identity', 'configuration', 'calibration', 'inputStage'];
/** A serial number's line, and what damage may leave of one: a short line of letters and digits. */
const SERIAL = /#S[ne][^\r]{0,32}|^[^$ ,:]{0,12}?[0-9A-Z]{5,}[^ ,:]{0,20}?(?=\r\n$|$)/g;

const latin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, (it) => String.fromCharCode(it)).join('');

function withoutSerial(line: Uint8Array): string {
  const text = latin1(line);
  const isTag = text.startsWith('HWSTATUS');
  return isTag ? text : text.replace(SERIAL, (it) => it.replace(/(?<!^#S?)[0-9A-Za-z]/g, '*'));
}

function printable(bytes: Uint8Array): string {
  const text = withoutSerial(bytes).replace(/\r\n$/, '');
  const escaped = text
    .slice(0, MAX_SHOWN_BYTES)
    .replace(/[^ -~]/g, (it) => `\\x${it.charCodeAt(0).toString(16).padStart(2, '0')}`);
  return text.length > MAX_SHOWN_BYTES ? `${escaped}… (${bytes.length} bytes)` : escaped;
}

/** A bounded record of the link, in memory only. */
export class ConnectionLog {
  private readonly startedAt: number;
  private readonly events: Entry[] = [];
  private readonly exchanges: Entry[] = [];
  private readonly lines: { line: Uint8Array; kind: Message['kind'] }[] = [];
  private readonly context = new Map<Message['kind'], Uint8Array>();
  private bytes = 0;
  private entries = 0;

  constructor(private readonly clock: Clock) {
    this.startedAt = clock.now();
  }

  note(text: string): void {
    this.add(this.events, MAX_EVENTS, text);
  }

  state(event: string, phase: string, error?: LinkError): void {
    this.note(`${event}: now ${phase}${error ? ` (${error.text})` : ''}`);
  }

  fault(doing: string, cause: unknown): void {
    this.note(`${doing} failed: ${String(cause).slice(0, 500)}`);
  }

  sent(bytes: Uint8Array): void {
    this.add(this.exchanges, MAX_EXCHANGES, bytes, 'sent');
  }

  received(line: Uint8Array, { kind }: Message): void {
    if (kind !== 'sweep') this.add(this.exchanges, MAX_EXCHANGES, line, kind);
    this.lines.push({ line, kind });
    this.bytes += line.length;
    while (this.bytes - this.lines[0].line.length >= MAX_BYTES) {
      const [oldest] = this.lines.splice(0, 1);
      this.bytes -= oldest.line.length;
      if (CONTEXT_KINDS.includes(oldest.kind)) this.context.set(oldest.kind, oldest.line);
    }
  }

  report(unfinishedLine: Uint8Array): ConnectionReport {
    const log = [...this.events, ...this.exchanges]
      .sort((a, b) => a.order - b.order)
      .map(({ at, what, mark }) => {
        const text = typeof what === 'string' ? what : `${mark} ${printable(what)}`;
        return `${((at - this.startedAt) / 1000).toFixed(3)} ${text}`;
      });
    const texts = [
      ...Array.from(this.context.values(), latin1),
      ...this.lines.map(({ line, kind }) => (kind === 'sweep' ? latin1 : withoutSerial)(line)),
      withoutSerial(unfinishedLine),
    ];
    return { log, bytes: btoa(texts.join('')) };
  }

  private add(entries: Entry[], limit: number, what: Entry['what'], mark?: string): void {
    if (entries.push({ order: this.entries++, at: this.clock.now(), what, mark }) > limit)
      entries.shift();
  }
}
