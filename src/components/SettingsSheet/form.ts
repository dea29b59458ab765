import type { ComponentProps } from 'react';
import type { Draft, Review, TextField } from '../../store/settingsForm';
import type { Field } from '../Sheet/Field';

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

export function bind(
  { draft, review, edit }: Form,
  field: TextField,
): ComponentProps<typeof Field> {
  return {
    label: LABELS[field],
    value: draft[field],
    error: review.errors[field],
    // Android's numeric pad has the minus sign and both decimal marks.
    keyboardType: 'numeric',
    maxLength: 32,
    onChangeText: (text) => edit({ [field]: text }),
  };
}
