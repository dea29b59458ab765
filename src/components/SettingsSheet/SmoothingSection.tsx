import type { ReactElement } from 'react';
import { biasDb, MAX_BIAS_DB } from '../../services/spectrum/trace/bias';
import { Row, Section } from '../Sheet/Section';
import { SwitchRow } from '../Sheet/SwitchRow';
import type { Form } from './form';
import { MeasureBias } from './MeasureBias';
import { NumberField } from './NumberField';
import { SmoothingPreview } from './SmoothingPreview';

export function SmoothingSection({ form }: { form: Form }): ReactElement {
  const { draft, review, edit } = form;
  const { smoothing } = review;
  const addedDb = smoothing && biasDb(smoothing.smoothWindow, smoothing.biasConstant);
  const biasHelp = `Adds ${addedDb?.toFixed(2) ?? '…'} dB to the median (${MAX_BIAS_DB} dB at most).`;
  return (
    <Section title="Smoothing">
      <Row>
        <NumberField form={form} name="smoothWindow" help="Bins in each median: odd, 1 to 15." />
        <NumberField form={form} name="biasConstant" help={biasHelp} />
      </Row>
      <SmoothingPreview {...smoothing} />
      <Row>
        <SwitchRow
          label="Keep narrow signals"
          help="Carriers keep their measured level. Off, the median can erase them."
          value={draft.keepNarrowSignals}
          onChange={(keepNarrowSignals) => edit({ keepNarrowSignals })}
        />
        <SwitchRow
          label="Steady the floor"
          help="Calms the noise over 5 frames. Signals still come and go at once."
          value={draft.steadyFloor}
          onChange={(steadyFloor) => edit({ steadyFloor })}
        />
      </Row>
      <MeasureBias form={form} />
    </Section>
  );
}
