import type { Unsubscribe } from '../../transport.types';

/** A serial device in whole messages. A line is bytes, since sweeps are binary. */
export interface SerialPort {
  list(mayPrompt?: boolean): Promise<string[]>;
  hasPermission(id: string): Promise<boolean>;
  /** Also chooses the device that `open` opens. */
  requestPermission(id: string): Promise<boolean>;
  open(baud: number): Promise<void>;
  write(line: Uint8Array): Promise<void>;
  onLine(listener: (line: Uint8Array) => void): Unsubscribe;
  /** What has come of a line that has not ended yet. */
  unfinishedLine(): Uint8Array;
  onAttach(listener: () => void): Unsubscribe;
  onDetach(listener: () => void): Unsubscribe;
  /** Reading has stopped, though the device is still there. */
  onFailure(listener: (cause: string) => void): Unsubscribe;
  close(): Promise<void>;
  /** Makes sure that it closes, even if the app's timers have stopped by then. */
  closeAfter(ms: number): Promise<void>;
}
