import { Emitter } from '../emitter';
import type { Transport, TransportEvents } from '../transport.types';

/** The Silicon Labs CP210x bridge inside every RF Explorer. */
const FILTERS = [{ usbVendorId: 0x10c4, usbProductId: 0xea60 }];

class WebSerialTransport extends Emitter<TransportEvents> implements Transport {
  /** Absent in browsers without Web Serial, where there is then never a device. */
  private readonly serial: Serial | undefined = navigator.serial;
  private readonly ports = new Map<string, SerialPort>();
  private lastId = 0;
  private opened?: { port: SerialPort; reading: Promise<void> };
  private reader?: ReadableStreamDefaultReader<Uint8Array>;

  constructor() {
    super();
    this.serial?.addEventListener('connect', ({ target }) => {
      this.emit('attach', this.idOf(target as SerialPort));
    });
    this.serial?.addEventListener('disconnect', ({ target }) => this.forget(target as SerialPort));
  }

  async list(mayPrompt: boolean): Promise<string[]> {
    if (!this.serial) return [];
    const ports = await this.serial.getPorts();
    if (ports.length === 0 && mayPrompt) {
      // The chooser rejects when the user closes it.
      const chosen = await this.serial.requestPort({ filters: FILTERS }).catch(() => undefined);
      return chosen ? [this.idOf(chosen)] : [];
    }
    return ports.map((port) => this.idOf(port));
  }

  /** A browser lists only the ports that the user has granted. */
  async hasPermission(id: string): Promise<boolean> {
    return this.ports.has(id);
  }

  requestPermission(id: string): Promise<boolean> {
    return this.hasPermission(id);
  }

  async open(id: string, baudRate: number): Promise<void> {
    const port = this.ports.get(id);
    if (!port) throw new Error('The device is gone');
    await port.open({ baudRate, bufferSize: 65536 });
    this.opened = { port, reading: this.read(id, port) };
  }

  async write(bytes: Uint8Array): Promise<void> {
    const writer = this.opened?.port.writable?.getWriter();
    if (!writer) throw new Error('The port is closed');
    const written = writer.write(bytes);
    writer.releaseLock();
    await written;
  }

  async close(): Promise<void> {
    const { opened } = this;
    if (!opened) return;
    this.opened = undefined;
    await this.reader?.cancel().catch(() => undefined);
    await opened.reading;
    await opened.port.close();
  }

  /** After a framing error or an overrun the port offers a new stream; after a loss, none. */
  private async read(id: string, port: SerialPort): Promise<void> {
    let failed: ReadableStream<Uint8Array> | undefined;
    let cause: unknown;
    while (port.readable && port.readable !== failed) {
      const stream = port.readable;
      const reader = (this.reader = stream.getReader());
      try {
        for (let next = await reader.read(); !next.done; next = await reader.read()) {
          this.emit('data', next.value);
        }
        return;
      } catch (error) {
        [failed, cause] = [stream, error];
      } finally {
        reader.releaseLock();
      }
    }
    // The disconnect event may have come first, and the port be back under a new id.
    if (!this.ports.has(id)) return;
    this.emit('failure', String(cause));
    this.forget(port);
  }

  private forget(port: SerialPort): void {
    const id = this.idOf(port);
    this.ports.delete(id);
    this.emit('detach', id);
  }

  private idOf(port: SerialPort): string {
    const id = [...this.ports].find(([, known]) => known === port)?.[0] ?? String(++this.lastId);
    this.ports.set(id, port);
    return id;
  }
}

export function createTransport(): Transport {
  return new WebSerialTransport();
}
