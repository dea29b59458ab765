import type { DeviceInfo } from '../../services/analyzer/plan/device';
import type { Draft, Edits, Review, TextField } from '../../store/settingsForm';
import type { BiasMeasuring } from './useBiasMeasuring';

export interface Form {
  draft: Draft;
  review: Review;
  edits: Edits;
  edit: (change: Edits) => void;
  device?: DeviceInfo;
  measuring: BiasMeasuring;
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
