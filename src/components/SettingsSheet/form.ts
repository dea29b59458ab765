import type { Draft, Review, TextField } from '../../store/settingsForm';

export interface Form {
  draft: Draft;
  review: Review;
  edit: (change: Partial<Draft>) => void;
}

export const LABELS: Record<TextField, string> = {
  startHz: 'Start (MHz)',
  stopHz: 'Stop (MHz)',
  smoothWindow: 'Smoothing window',
  biasConstant: 'Bias constant',
  ampTopDbm: 'Top (dBm)',
  ampBottomDbm: 'Bottom (dBm)',
  waterfallRows: 'Waterfall depth (rows)',
};
