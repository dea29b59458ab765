import type { ReactElement } from 'react';
import { tunersOf } from '../../services/analyzer/plan/device';
import type { ScanPlan } from '../../services/analyzer/plan/scanPlan';
import { formatRange, KHZ } from '../../services/units';
import { chosenTuner, presetsFor } from '../../store/settingsForm';
import { Action } from '../Sheet/Action';
import { Choice } from '../Sheet/Choice';
import { Note } from '../Sheet/Note';
import { Row, Section } from '../Sheet/Section';
import { SwitchRow } from '../Sheet/SwitchRow';
import type { Form } from './form';
import { NumberField } from './NumberField';

function describePlan({ binWidthHz, subBands }: ScanPlan): string {
  const count = subBands.length;
  return `${(binWidthHz / KHZ).toFixed(1)} kHz bins in ${count} sub-band${count === 1 ? '' : 's'}`;
}

export function RangeSection({ form }: { form: Form }): ReactElement {
  const { draft, review, edit, device } = form;
  const tuner = chosenTuner(draft, device);
  const modules = (device?.otherModule ? tunersOf(device) : [])
    .sort((a, b) => b.module.localeCompare(a.module))
    .map((it) => ({
      value: it.module,
      label: `${it.model} ${formatRange(it.minFreqHz, it.maxFreqHz)}`,
    }));
  return (
    <Section title="Range">
      <Row>
        <NumberField form={form} name="startHz" />
        <NumberField form={form} name="stopHz" />
      </Row>
      {review.plan && <Note>{describePlan(review.plan)}</Note>}
      <Row>
        {presetsFor(draft, device).map(({ name, change }) => (
          <Action key={name} label={name} mode="outlined" onPress={() => edit(change)} />
        ))}
      </Row>
      {modules.length > 0 && (
        <Row isCentred>
          <Note>Receiver module</Note>
          <Choice
            label="Module"
            options={modules}
            value={tuner?.module}
            onChange={(module) => edit({ module })}
          />
        </Row>
      )}
      <Row>
        <SwitchRow
          label="Fine resolution"
          help="Splits a wide span so that close carriers stay apart. Off is faster and coarser."
          value={draft.fineResolution}
          onChange={(fineResolution) => edit({ fineResolution })}
        />
      </Row>
    </Section>
  );
}
