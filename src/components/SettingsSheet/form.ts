import type { Draft, Edits, Review, TextField } from '../../store/settingsForm';

export interface Form {
  draft: Draft;
  review: Review;
  edits: Edits;
  edit: (change: Edits) => void;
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
