import { connectionOf, transition } from '../../services/analyzer/link/linkStates';
import { LINK_ERRORS } from '../../services/analyzer/linkErrors';

const error = LINK_ERRORS.noResponse;
const PHASES = [
  'absent',
  'away',
  'looking',
  'asking',
  'denied',
  'opening',
  'blocked',
  'configuring',
  'scanning',
  'failed',
  'handingBack',
];
const SESSION = ['configuring', 'scanning', 'failed'];
const all = (phases, next) => Object.fromEntries(phases.map((phase) => [phase, next]));

/** For each event, the phase that each phase goes to. All others stay. */
const TABLE = {
  attached: all(['absent', 'denied', 'blocked', 'failed'], 'looking'),
  detached: all(PHASES, 'absent'),
  retry: all(['absent', 'asking', 'denied', 'blocked', 'failed'], 'looking'),
  found: { looking: 'asking' },
  notFound: { looking: 'absent' },
  granted: all(['asking', 'denied'], 'opening'),
  denied: { asking: 'denied' },
  opened: all(['opening', 'blocked'], 'configuring'),
  notOpened: { opening: 'blocked' },
  readFailed: { ...all([...SESSION, 'opening'], 'blocked'), handingBack: 'away' },
  live: all(['configuring', 'failed'], 'scanning'),
  stalled: { scanning: 'configuring' },
  failed: all(SESSION, 'failed'),
  restart: { failed: 'configuring' },
  pause: {},
  play: {},
  left: {
    ...all(['absent', 'looking', 'opening', 'blocked'], 'away'),
    ...all(SESSION, 'handingBack'),
  },
  handedBack: { handingBack: 'away' },
  returned: all(['away', 'handingBack'], 'looking'),
};

const stateOf = (kind, more) => ({
  stay: { phase: kind, error: kind === 'failed' ? error : undefined },
  isOnScreen: true,
  isPaused: false,
  ...more,
});
const after = (state, event) => transition(state, event, event === 'failed' ? error : undefined);

test.each(Object.entries(TABLE))('%s, in every phase', (event, moves) => {
  const reached = PHASES.map((phase) => after(stateOf(phase), event).stay.phase);
  expect(reached).toEqual(PHASES.map((phase) => moves[phase] ?? phase));
});

test('off screen, only coming back starts anything', () => {
  for (const phase of ['away', 'asking', 'denied', 'handingBack']) {
    for (const event of Object.keys(TABLE).filter((it) => it !== 'returned')) {
      const kind = after(stateOf(phase, { isOnScreen: false }), event).stay.phase;
      expect([phase, 'away', ...(phase === 'asking' ? ['denied'] : [])]).toContain(kind);
    }
  }
});

test('only a scan can be paused, and only Play, Apply, a lost device or an error ends that', () => {
  expect(PHASES.filter((phase) => after(stateOf(phase), 'pause').isPaused)).toEqual([
    'configuring',
    'scanning',
  ]);
  const paused = stateOf('scanning', { isPaused: true });
  const ends = Object.keys(TABLE).filter((event) => !after(paused, event).isPaused);
  expect(ends).toEqual(['detached', 'notFound', 'failed', 'restart', 'play']);
});

test("the screen's states follow from the phases", () => {
  expect(Object.fromEntries(PHASES.map((phase) => [phase, connectionOf(stateOf(phase))]))).toEqual({
    ...all(['absent', 'away', 'looking', 'handingBack'], 'disconnected'),
    asking: 'permissionPending',
    ...all(['opening', 'blocked'], 'connecting'),
    configuring: 'configuring',
    scanning: 'scanning',
    ...all(['denied', 'failed'], 'error'),
  });
  expect(connectionOf(stateOf('away', { isPaused: true }))).toBe('paused');
});
