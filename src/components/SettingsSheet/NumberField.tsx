import { useCallback, type ReactElement } from 'react';
import type { TextField } from '../../store/settingsForm';
import { Field } from '../Sheet/Field';
import { LABELS, type Form } from './form';

interface Props {
  form: Form;
  name: TextField;
  help?: string;
}

export function NumberField({ form: { draft, review, edit }, name, help }: Props): ReactElement {
  const onChangeText = useCallback((text: string) => edit({ [name]: text }), [edit, name]);
  return (
    <Field
      label={LABELS[name]}
      value={draft[name]}
      error={review.errors[name]}
      help={help}
      // Android's numeric pad has the minus sign and both decimal marks.
      keyboardType="numeric"
      maxLength={32}
      onChangeText={onChangeText}
    />
  );
}
