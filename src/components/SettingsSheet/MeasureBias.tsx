import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { measureBias } from '../../store/biasMeasuring';
import { Action } from '../Sheet/Action';
import { Note } from '../Sheet/Note';

interface Props {
  /** Absent while the typed settings are not sound. */
  window?: number;
  constant: string;
  onChange: (constant: string) => void;
}

type Status =
  | { step: 'idle' }
  | { step: 'measuring'; progress: number }
  | { step: 'refused'; refusal: string }
  | { step: 'measured'; constant: number; before: string };

function describe(status: Status): string {
  switch (status.step) {
    case 'idle':
      return 'Works the bias constant out from the live noise.';
    case 'measuring':
      return `Measuring the noise: ${Math.round(100 * status.progress)}%`;
    case 'refused':
      return status.refusal;
    case 'measured':
      return `Measured ${status.constant}. Apply keeps it.`;
  }
}

export function MeasureBias({ window, constant, onChange }: Props): ReactElement {
  const [status, setStatus] = useState<Status>({ step: 'idle' });
  const cancel = useRef<() => void>(undefined);
  useEffect(() => () => cancel.current?.(), []);

  const start = (): void => {
    if (window === undefined) return;
    cancel.current = measureBias(
      window,
      (progress) => setStatus({ step: 'measuring', progress }),
      (result) => {
        if ('refusal' in result) return setStatus({ step: 'refused', ...result });
        setStatus({ step: 'measured', ...result, before: constant });
        onChange(String(result.constant));
      },
    );
  };
  const undo = (before: string): void => {
    onChange(before);
    setStatus({ step: 'idle' });
  };
  const isBlocked = window === undefined || status.step === 'measuring';
  return (
    <View style={styles.row}>
      <Action label="Measure" mode="outlined" disabled={isBlocked} onPress={start} />
      <View style={styles.note}>
        <Note isError={status.step === 'refused'}>{describe(status)}</Note>
      </View>
      {status.step === 'measured' && <Action label="Undo" onPress={() => undo(status.before)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap },
  note: { flexShrink: 1 },
});
