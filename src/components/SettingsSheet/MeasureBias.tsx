import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useCalmScan } from '../../hooks/useCalmScan';
import { NoiseSurvey } from '../../services/spectrum/survey/noiseSurvey';
import { biasDb } from '../../services/spectrum/trace/bias';
import type { Smoothing } from '../../services/spectrum/trace/smoothing';
import { formatLevel } from '../../services/units';
import { Action } from '../Sheet/Action';
import { Note } from '../Sheet/Note';
import type { Form } from './form';

const SURVEY_MS = 1000;

function describe({ draft, edits, review, measuring: { progress, refusal } }: Form): string {
  if (progress !== undefined) return `Measuring the noise: ${Math.round(100 * progress)}%`;
  if (refusal) return refusal;
  if (edits.measuredConstants && review.smoothing?.smoothWindow === 1)
    return 'This window takes no bias. Apply keeps what was measured for the others.';
  if (edits.measuredConstants) return `Measured ${draft.biasConstant}. Apply keeps it.`;
  return draft.measuredConstants
    ? 'The constant was measured, and follows the window.'
    : 'Works the bias constant out from the live noise.';
}

/** The mean noise power, and where the typed settings put the trace. */
const NoisePower = memo(function NoisePower(smoothing: Partial<Smoothing>): ReactElement {
  const detections = useCalmScan((state) => state.detections, SURVEY_MS);
  const survey = useMemo(() => detections.length > 0 && new NoiseSurvey(detections), [detections]);
  if (!survey || survey.refusal) return <Note>Mean noise power: unknown</Note>;
  const power = `Mean noise power: ${formatLevel(survey.meanPowerDbm)} dBm`;
  const { smoothWindow, biasConstant = 0 } = smoothing;
  if (!smoothWindow) return <Note>{power}</Note>;
  const offDb = biasDb(smoothWindow, biasConstant) - survey.shortfallDb(smoothWindow);
  const size = formatLevel(Math.abs(offDb));
  const place = size === '0.0' ? 'on' : `${size} dB ${offDb < 0 ? 'under' : 'over'}`;
  return <Note>{`${power}. The trace lies ${place} it.`}</Note>;
});

export function MeasureBias({ form }: { form: Form }): ReactElement {
  const { edits, edit, review, measuring } = form;
  const isMeasuring = measuring.progress !== undefined;
  return (
    <View style={styles.row}>
      <Action label="Measure" mode="outlined" disabled={isMeasuring} onPress={measuring.start} />
      <View style={styles.words}>
        <NoisePower {...review.smoothing} />
        <Note isError={measuring.refusal !== undefined}>{describe(form)}</Note>
      </View>
      {edits.measuredConstants && !isMeasuring && (
        <Action label="Undo" onPress={() => edit({ measuredConstants: undefined })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap },
  words: { flex: 1 },
});
