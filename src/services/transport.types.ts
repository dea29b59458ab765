export type Unsubscribe = () => void;

export interface TransportEvents {
  data: Uint8Array;
  /** These two carry the device's id. */
  attach: string;
  detach: string;
  /** Reading has stopped, for this cause. */
  failure: string;
}

/** Moves bytes to and from one USB serial device at a time, and knows nothing of their meaning. */
export interface Transport {
  /** True only for the stand-in, so that the screen can say so. */
  readonly isSimulated?: boolean;
  /** The ids of the attached devices. With `mayPrompt`, a browser may ask the user to pick one. */
  list(mayPrompt: boolean): Promise<string[]>;
  hasPermission(id: string): Promise<boolean>;
  requestPermission(id: string): Promise<boolean>;
  open(id: string, baud: number): Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Closes what is open now, later and with no JS timer. Absent where those never stop. */
  closeAfter?(ms: number): Promise<void>;
  on<Name extends keyof TransportEvents>(
    name: Name,
    listener: (event: TransportEvents[Name]) => void,
  ): Unsubscribe;
}
