// Runs in the page before the app: a Web Serial API with the stand-in behind its one port.
import type { Bins } from '../../src/services/analyzer/wire/subBand';
import { systemClock } from '../../src/services/clock';
import { COMBO, OLD_STANDARD, PLUS } from '../../src/services/standIn/personalities';
import { flatScene, noisyScene, type Air, type Scene } from '../../src/services/standIn/scenes';
import { lineBytes } from '../../src/services/standIn/simulatedAnalyzer';
import { StandIn } from '../../src/services/standIn/standIn';
import { recordingPersonality, recordingScene, type Recording } from '../recordedUnit';

const PERSONALITIES = { old: OLD_STANDARD, combo: COMBO, plus: { ...PLUS, inputStage: 0 } };

export interface Plug {
  personality?: keyof typeof PERSONALITIES;
  air?: Air;
  flatDbm?: number;
  /** Repeats a few sweeps of each sub-band, so that a measurement of the page is not one of the scene. */
  isCanned?: boolean;
  /** Puts the first module on these bins. */
  home?: Bins;
}

const CANNED_SWEEPS = 15;

function canned(scene: Scene): Scene {
  const cans = new Map<number, ReturnType<Scene>[]>();
  return (bins) => {
    const can = cans.get(bins.startHz) ?? Array.from({ length: CANNED_SWEEPS }, () => scene(bins));
    cans.set(bins.startHz, [...can.slice(1), can[0]]);
    return can[0];
  };
}

class FakePort {
  readable: ReadableStream<Uint8Array> | null = null;
  writable: WritableStream<Uint8Array> | null = null;
  private source?: ReadableStreamDefaultController<Uint8Array>;

  constructor(private readonly standIn: StandIn) {
    standIn.on('data', (chunk) => this.receive(chunk));
  }

  receive(chunk: Uint8Array): void {
    this.source?.enqueue(chunk);
  }

  async open({ baudRate }: SerialOptions): Promise<void> {
    const [id] = await this.standIn.list();
    await this.standIn.open(id, baudRate);
    this.writable = new WritableStream({ write: (bytes) => this.standIn.write(bytes) });
    this.newStream();
  }

  async close(): Promise<void> {
    if (this.readable?.locked || this.writable?.locked) throw new TypeError('A stream is locked');
    this.readable = this.writable = null;
    await this.standIn.close();
  }

  /** As in Chromium: an overrun leaves a fresh stream behind, and a lost device none. */
  fail(name: 'BufferOverrunError' | 'NetworkError'): void {
    this.source?.error(new DOMException(name, name));
    this.source = undefined;
    if (name === 'NetworkError') this.readable = this.writable = null;
    else this.newStream();
  }

  private newStream(): void {
    this.readable = new ReadableStream({
      start: (source) => void (this.source = source),
      cancel: () => (this.source = undefined),
    });
  }
}

class Socket extends EventTarget {
  /** How many times faster than life the analyzer runs. */
  speed = 1;
  /** Replaces the personality's own sweep time. */
  sweepMs?: number;
  sweeps = 0;
  isGranted = true;
  readonly standIn = new StandIn({
    now: systemClock.now,
    after: (ms, action) => systemClock.after(ms / this.speed, action),
  });
  readonly port = new FakePort(this.standIn);

  constructor() {
    super();
    this.standIn.on('attach', () => this.announce('connect'));
    this.standIn.on('detach', () => {
      this.port.fail('NetworkError');
      this.announce('disconnect');
    });
  }

  plug({ personality = 'plus', air, flatDbm, isCanned, home }: Plug): void {
    const usual = PERSONALITIES[personality];
    const fresh = flatDbm === undefined ? noisyScene(air) : flatScene(flatDbm);
    const scene = isCanned ? canned(fresh) : fresh;
    const modules = home ? [{ ...usual.modules[0], home }] : usual.modules;
    const sweepMs = (bins: Bins): number => this.sweepMs ?? usual.sweepMs(bins);
    this.standIn.plugIn({ ...usual, modules, sweepMs }, (bins) => {
      this.sweeps++;
      return scene(bins);
    });
  }

  play(recording: Recording): void {
    this.standIn.plugIn(recordingPersonality(recording), recordingScene(recording));
  }

  /**
   * Records sweeps, and then sends them round and round in place of the analyzer, so that a
   * measurement of the page is not one of the simulation.
   */
  async loop(count: number, sweepMs: number): Promise<void> {
    const { standIn } = this;
    const recorded: number[][] = [];
    await new Promise<void>((resolve) => {
      let sweep: number[] = [];
      standIn.tamper = (bytes): number[] => {
        if (recorded.length === count) return [];
        if (bytes[0] === 0x24) sweep = [];
        sweep.push(...bytes);
        const isWhole = sweep[0] === 0x24 && bytes.at(-1) === 0x0a;
        if (isWhole && recorded.push(sweep) === count) resolve();
        return bytes;
      };
    });
    standIn.analyzer?.switchOff();
    // A stall of the page makes the app ask for a report.
    const report = [...(standIn.analyzer?.settings.report() ?? []), 'DSP:1'].flatMap(lineBytes);
    standIn.write = async (): Promise<void> => this.port.receive(Uint8Array.from(report));
    const sweeps = recorded.map((bytes) => Uint8Array.from(bytes));
    setInterval(() => this.port.receive(sweeps[this.sweeps++ % count]), sweepMs);
  }

  async getPorts(): Promise<FakePort[]> {
    return this.isGranted ? (await this.standIn.list()).map(() => this.port) : [];
  }

  async requestPort(): Promise<FakePort> {
    const isOffered = navigator.userActivation.isActive && (await this.standIn.list()).length > 0;
    if (!isOffered) throw new DOMException('No port selected', 'NotFoundError');
    this.isGranted = true;
    return this.port;
  }

  private announce(type: string): void {
    const event = Object.defineProperty(new Event(type), 'target', { value: this.port });
    if (this.isGranted) this.dispatchEvent(event);
  }
}

declare global {
  interface Window {
    socket: Socket;
  }
}

window.socket = new Socket();
Object.defineProperty(navigator, 'serial', { value: window.socket });
