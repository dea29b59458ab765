import type { ReactElement } from 'react';
import { defaultExportName, MAX_NAME_LENGTH } from '../../services/files/fileNames';
import type { ExportRequest } from '../../store/exports/exportActions';
import { Choice } from '../Sheet/Choice';
import { Field } from '../Sheet/Field';
import { Note } from '../Sheet/Note';
import { Row, Section } from '../Sheet/Section';
import { SOURCE_NAMES } from './PastExports';

interface Props {
  request: ExportRequest;
  hasFineBins: boolean;
  onChange: (change: Partial<ExportRequest>) => void;
}

const SOURCES = (['trace', 'maxhold'] as const).map((value) => ({
  value,
  label: SOURCE_NAMES[value],
}));
const STEPS = [
  { value: false, label: 'Every bin' },
  { value: true, label: '25 kHz steps' },
];

export function NewExport({ request, hasFineBins, onChange }: Props): ReactElement {
  return (
    <Section title="New file">
      <Row>
        <Field
          label="File name"
          value={request.name ?? defaultExportName(new Date())}
          onChangeText={(name) => onChange({ name })}
          maxLength={MAX_NAME_LENGTH}
        />
        <Choice
          label="Levels to export"
          options={SOURCES}
          value={request.source}
          onChange={(source) => onChange({ source })}
        />
      </Row>
      {hasFineBins && (
        <Row isCentred>
          <Choice
            label="Lines"
            options={STEPS}
            value={request.inWorkbenchSteps}
            onChange={(inWorkbenchSteps) => onChange({ inWorkbenchSteps })}
          />
          <Note>Workbench documents steps of 25 kHz or more.</Note>
        </Row>
      )}
    </Section>
  );
}
