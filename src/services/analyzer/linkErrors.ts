export interface LinkError {
  text: string;
  advice: string;
}

export const LINK_ERRORS = {
  denied: {
    text: 'USB permission denied',
    advice: 'Retry, and allow access to the analyzer.',
  },
  cannotOpen: {
    text: 'The USB port could not be opened',
    advice: 'Close any other app that uses the analyzer, or plug it in again.',
  },
  noResponse: {
    text: 'No response — check that the cable carries data',
    advice: 'The analyzer must be switched on and set to 500 kbps. If it is, plug it in again.',
  },
  cannotWrite: {
    text: 'Commands could not be sent to the analyzer',
    advice: 'Check the cable, or plug the analyzer in again.',
  },
  unstable: {
    text: 'Link unstable',
    advice:
      'Try a shorter cable, further from transmitters. Damaged levels are not hidden, so some may be wrong.',
  },
  foreignDevice: {
    text: 'This device does not answer like an RF Explorer',
    advice: 'If it is one, set its USB speed to 500 kbps.',
  },
  generator: {
    text: 'This is an RF Explorer signal generator',
    advice: 'Connect a spectrum analyzer.',
  },
  wrongMode: {
    text: 'The analyzer is not in spectrum analyzer mode',
    advice: 'Choose Spectrum Analyzer in its menu.',
  },
  noSweeps: {
    text: 'The analyzer answers but sends no sweeps',
    advice: 'Leave its menu, or switch it off and on.',
  },
  refused: {
    text: 'The analyzer does not accept the scan settings',
    advice: 'Try another span, or switch the analyzer off and on.',
  },
} satisfies Record<string, LinkError>;

export const TOO_MANY_BINS_ADVICE = 'Switch on Fine resolution, or choose a narrower span.';
