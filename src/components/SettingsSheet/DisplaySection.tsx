import type { ReactElement } from 'react';
import { PALETTES } from '../../store/saved/savedState';
import { resetDensity, resetMaxHold } from '../../store/scan/scanActions';
import { Action } from '../Sheet/Action';
import { Choice } from '../Sheet/Choice';
import { Row, Section } from '../Sheet/Section';
import type { Form } from './form';
import { NumberField } from './NumberField';

const PALETTE_OPTIONS = PALETTES.map((value) => ({
  value,
  label: value[0].toUpperCase() + value.slice(1),
}));

export function DisplaySection({ form }: { form: Form }): ReactElement {
  return (
    <Section title="Display">
      <Row>
        <NumberField form={form} name="ampTopDbm" />
        <NumberField form={form} name="ampBottomDbm" />
        <NumberField form={form} name="waterfallRows" />
      </Row>
      <Row>
        <Choice
          label="Colour palette"
          options={PALETTE_OPTIONS}
          value={form.draft.palette}
          onChange={(palette) => form.edit({ palette })}
        />
        <Action label="Reset max hold" onPress={resetMaxHold} />
        <Action label="Reset density" onPress={resetDensity} />
      </Row>
    </Section>
  );
}
