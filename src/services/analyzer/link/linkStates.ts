import { LINK_ERRORS, type LinkError } from '../linkErrors';

export type Phase =
  /** Nothing is plugged in. */
  | { kind: 'absent' }
  /** The app is off screen, and the port closed. */
  | { kind: 'away' }
  | { kind: 'looking'; mayPrompt: boolean }
  | { kind: 'asking'; id: string }
  | { kind: 'denied'; id: string }
  | { kind: 'opening' }
  /** The port would not open, or stopped reading. It is tried again and again. */
  | { kind: 'blocked'; error?: LinkError }
  /** From here on the port is open, with a session on it. */
  | { kind: 'configuring' }
  | { kind: 'scanning' }
  | { kind: 'failed'; error: LinkError }
  | { kind: 'handingBack' };

/** Where the link is, and the two things that the user decides apart from that. */
export interface LinkState {
  phase: Phase;
  isOnScreen: boolean;
  isPaused: boolean;
}

export type LinkEvent =
  | { kind: 'attached' | 'detached' | 'notFound' | 'granted' | 'denied' }
  | { kind: 'opened' | 'notOpened' | 'readFailed' | 'live' | 'stalled' | 'handedBack' }
  | { kind: 'left' | 'returned' | 'pause' | 'play' | 'restart' }
  | { kind: 'retry'; mayPrompt: boolean }
  | { kind: 'found'; id: string }
  | { kind: 'failed'; error: LinkError };

/** The states as the screen knows them. */
export type ConnectionState =
  | 'disconnected'
  | 'permissionPending'
  | 'connecting'
  | 'configuring'
  | 'scanning'
  | 'paused'
  | 'error';

/** A scan is under way, or is about to be. */
export function isRunning(connection: ConnectionState): boolean {
  return connection === 'scanning' || connection === 'configuring';
}

export const FIRST_STATE: LinkState = {
  phase: { kind: 'absent' },
  isOnScreen: true,
  isPaused: false,
};

const LOOKING = { kind: 'looking', mayPrompt: false } as const;
const SCANNING_PHASES: Phase['kind'][] = ['configuring', 'scanning', 'failed'];

export function hasSession({ kind }: Phase): boolean {
  return SCANNING_PHASES.includes(kind) || kind === 'handingBack';
}

/** Gives the same state where the event changes nothing. */
export function transition(state: LinkState, event: LinkEvent): LinkState {
  const isOnScreen = event.kind === 'returned' || (state.isOnScreen && event.kind !== 'left');
  const next = nextPhase(state.phase, event) ?? state.phase;
  // Off screen nothing is started. The permission prompt itself sends the app there.
  const mayRunAway = ['away', 'asking', 'denied', 'handingBack'].includes(next.kind);
  const isKept = state.phase.kind === 'away' && !isOnScreen;
  const phase: Phase = isKept ? state.phase : isOnScreen || mayRunAway ? next : { kind: 'away' };

  const endsPause =
    ['play', 'restart', 'detached', 'notFound'].includes(event.kind) || errorOf(phase);
  const isPaused =
    !endsPause && (state.isPaused || (event.kind === 'pause' && phase.kind === 'scanning'));
  const isSame =
    phase === state.phase && isOnScreen === state.isOnScreen && isPaused === state.isPaused;
  return isSame ? state : { phase, isOnScreen, isPaused };
}

function nextPhase(phase: Phase, event: LinkEvent): Phase | undefined {
  const from = (kinds: Phase['kind'][], next: Phase): Phase | undefined =>
    kinds.includes(phase.kind) ? { ...next } : undefined;
  switch (event.kind) {
    case 'detached':
      return phase.kind === 'absent' ? undefined : { kind: 'absent' };
    case 'attached':
      return from(['absent', 'looking', 'denied', 'blocked', 'failed'], LOOKING);
    case 'retry':
      return from(['absent', 'asking', 'denied', 'blocked', 'failed'], {
        ...LOOKING,
        mayPrompt: event.mayPrompt,
      });
    case 'found':
      return from(['looking'], { kind: 'asking', id: event.id });
    case 'notFound':
      return from(['looking'], { kind: 'absent' });
    case 'granted':
      return from(['asking', 'denied'], { kind: 'opening' });
    case 'denied':
      return phase.kind === 'asking' ? { kind: 'denied', id: phase.id } : undefined;
    case 'opened':
      return from(['opening', 'blocked'], { kind: 'configuring' });
    case 'notOpened':
      return from(['opening', 'blocked'], { kind: 'blocked', error: LINK_ERRORS.cannotOpen });
    case 'readFailed':
      return from(SCANNING_PHASES, { kind: 'blocked' }) ?? from(['handingBack'], { kind: 'away' });
    case 'live':
      return from(['configuring', 'failed'], { kind: 'scanning' });
    case 'stalled':
      return from(['scanning'], { kind: 'configuring' });
    case 'failed':
      if (errorOf(phase)?.text === event.error.text) return undefined;
      return from(SCANNING_PHASES, { kind: 'failed', error: event.error });
    case 'restart':
      return from(['failed'], { kind: 'configuring' });
    case 'left':
      return from(SCANNING_PHASES, { kind: 'handingBack' });
    case 'handedBack':
      return from(['handingBack'], { kind: 'away' });
    case 'returned':
      return from(['away', 'handingBack'], LOOKING);
    case 'pause':
    case 'play':
      return undefined;
  }
}

export function errorOf(phase: Phase): LinkError | undefined {
  if (phase.kind === 'denied') return LINK_ERRORS.denied;
  return phase.kind === 'failed' || phase.kind === 'blocked' ? phase.error : undefined;
}

const CONNECTION_STATES: Record<Phase['kind'], ConnectionState> = {
  absent: 'disconnected',
  away: 'disconnected',
  looking: 'disconnected',
  asking: 'permissionPending',
  denied: 'error',
  opening: 'connecting',
  blocked: 'connecting',
  configuring: 'configuring',
  scanning: 'scanning',
  failed: 'error',
  handingBack: 'disconnected',
};

/** A pause outlasts a trip off screen, and shows as one throughout. */
export function connectionOf({ phase, isPaused }: LinkState): ConnectionState {
  return errorOf(phase) ? 'error' : isPaused ? 'paused' : CONNECTION_STATES[phase.kind];
}
