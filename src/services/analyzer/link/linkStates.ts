import { LINK_ERRORS, type LinkError } from '../linkErrors';

/** Each phase, and the state that the screen knows it as unless there is an error or a pause. */
const PHASES = {
  /** Nothing is plugged in. */
  absent: 'disconnected',
  /** The app is off screen, and the port closed. */
  away: 'disconnected',
  looking: 'disconnected',
  asking: 'permissionPending',
  denied: 'error',
  opening: 'connecting',
  /** The port would not open, or stopped reading. It is tried again and again. */
  blocked: 'connecting',
  /** From here on the port is open, with a session on it. */
  configuring: 'configuring',
  scanning: 'scanning',
  failed: 'error',
  handingBack: 'disconnected',
} as const;

export type Phase = keyof typeof PHASES;
export type ConnectionState = (typeof PHASES)[Phase] | 'paused';

/** One stay in a phase. Entering the same phase again makes a new one. */
export interface Stay {
  phase: Phase;
  error?: LinkError;
}

/** Where the link is, and the two things that the user decides apart from that. */
export interface LinkState {
  stay: Stay;
  isOnScreen: boolean;
  isPaused: boolean;
}

export const FIRST_STATE: LinkState = {
  stay: { phase: 'absent' },
  isOnScreen: true,
  isPaused: false,
};

const SCANNING: Phase[] = ['configuring', 'scanning', 'failed'];
/** The permission prompt itself sends the app off screen. */
const OFF_SCREEN: Phase[] = ['away', 'asking', 'denied', 'handingBack'];

type Move = [from: Phase[], to: Phase, error?: LinkError];

const MOVES = {
  attached: [[['absent', 'looking', 'denied', 'blocked', 'failed'], 'looking']],
  detached: [[Object.keys(PHASES) as Phase[], 'absent']],
  retry: [[['absent', 'asking', 'denied', 'blocked', 'failed'], 'looking']],
  found: [[['looking'], 'asking']],
  notFound: [[['looking'], 'absent']],
  granted: [[['asking', 'denied'], 'opening']],
  denied: [[['asking'], 'denied', LINK_ERRORS.denied]],
  opened: [[['opening', 'blocked'], 'configuring']],
  notOpened: [[['opening', 'blocked'], 'blocked', LINK_ERRORS.cannotOpen]],
  // It may come before the port is said to be open. Once may be chance, or the cable being pulled.
  readFailed: [
    [['opening', 'scanning'], 'blocked'],
    [['blocked', 'configuring', 'failed'], 'blocked', LINK_ERRORS.cannotOpen],
    [['handingBack'], 'away'],
  ],
  live: [[['configuring', 'failed'], 'scanning']],
  stalled: [[['scanning'], 'configuring']],
  failed: [[SCANNING, 'failed']],
  restart: [[['failed'], 'configuring']],
  left: [[SCANNING, 'handingBack']],
  handedBack: [[['handingBack'], 'away']],
  returned: [[['away', 'handingBack'], 'looking']],
  pause: [],
  play: [],
} satisfies Record<string, Move[]>;

export type LinkEvent = keyof typeof MOVES;

/** Gives the same state where the event changes nothing. Only `failed` comes with a cause. */
export function transition(state: LinkState, event: LinkEvent, cause?: LinkError): LinkState {
  const isOnScreen = event === 'returned' || (state.isOnScreen && event !== 'left');
  const moves: Move[] = cause && cause.text === state.stay.error?.text ? [] : MOVES[event];
  const [, phase, error = cause] = moves.find(([from]) => from.includes(state.stay.phase)) ?? [];
  const isKept = !phase || (state.stay.phase === 'away' && !isOnScreen);
  const next = isKept ? state.stay : { phase, error };
  const stay: Stay = isOnScreen || OFF_SCREEN.includes(next.phase) ? next : { phase: 'away' };

  const endsPause = ['play', 'restart', 'detached', 'notFound'].includes(event) || stay.error;
  const isPaused =
    !endsPause && (state.isPaused || (event === 'pause' && SCANNING.includes(stay.phase)));
  const isSame =
    stay === state.stay && isOnScreen === state.isOnScreen && isPaused === state.isPaused;
  return isSame ? state : { stay, isOnScreen, isPaused };
}

export function hasSession(phase: Phase): boolean {
  return SCANNING.includes(phase) || phase === 'handingBack';
}

/** A pause outlasts a trip off screen, and shows as one throughout. */
export function connectionOf({ stay, isPaused }: LinkState): ConnectionState {
  return stay.error ? 'error' : isPaused ? 'paused' : PHASES[stay.phase];
}

/** A scan is under way, or is about to be. */
export function isRunning(connection: ConnectionState): boolean {
  return connection === 'scanning' || connection === 'configuring';
}
