import type { SerialPort } from '../analyzer/link/serialPort';
import { Framer } from '../analyzer/wire/framer';
import { Emitter } from '../emitter';
import type { Transport, Unsubscribe } from '../transport.types';

/** Puts the framer on top of a transport, which only moves bytes. */
export class FramedPort extends Emitter<{ line: Uint8Array }> implements SerialPort {
  private id?: string;
  private framer?: Framer;
  private stopReading?: Unsubscribe;
  /** Opens and closes run in order, however quickly the cable goes in and out. */
  private lastStep: Promise<unknown> = Promise.resolve();

  constructor(private readonly transport: Transport) {
    super();
  }

  async list(mayPrompt = false): Promise<string[]> {
    this.id = undefined;
    return this.transport.list(mayPrompt);
  }

  hasPermission(id: string): Promise<boolean> {
    return this.transport.hasPermission(id);
  }

  requestPermission(id: string): Promise<boolean> {
    this.id = id;
    return this.transport.requestPermission(id);
  }

  open(baud: number): Promise<void> {
    const { id } = this;
    return this.inTurn(() => {
      if (id === undefined) throw new Error('No device was chosen');
      const framer = (this.framer = new Framer((line) => this.emit('line', line)));
      this.stopReading = this.transport.on('data', (chunk) => framer.push(chunk));
      return this.transport.open(id, baud);
    });
  }

  write(line: Uint8Array): Promise<void> {
    return this.transport.write(line);
  }

  onLine(listener: (line: Uint8Array) => void): Unsubscribe {
    return this.on('line', listener);
  }

  unfinishedLine(): Uint8Array {
    return this.framer?.unfinishedLine ?? new Uint8Array();
  }

  onFailure(listener: (cause: string) => void): Unsubscribe {
    return this.transport.on('failure', listener);
  }

  onAttach(listener: () => void): Unsubscribe {
    return this.transport.on('attach', listener);
  }

  onDetach(listener: () => void): Unsubscribe {
    return this.transport.on('detach', (id) => {
      if (id === (this.id ?? id)) listener();
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => {
      this.stopReading?.();
      return this.transport.close();
    });
  }

  async closeAfter(ms: number): Promise<void> {
    await this.transport.closeAfter?.(ms);
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.lastStep.then(step);
    this.lastStep = done.catch(() => undefined);
    return done;
  }
}
