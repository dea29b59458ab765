import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Layout } from '../../constants/Layout';
import { defaultExportName, MAX_NAME_LENGTH } from '../../services/files/fileNames';
import { exportCsv, type ExportSource } from '../../store/exportActions';
import { KHZ } from '../../services/units';
import { useSavedStore } from '../../store/savedStore';
import { selectHasWholeFrame, useScanStore, type ScanState } from '../../store/scanStore';
import { closeSheet } from '../../store/sheetStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { Choice } from '../Sheet/Choice';
import { Field } from '../Sheet/Field';
import { Note } from '../Sheet/Note';
import { Row, Section } from '../Sheet/Section';
import { PastExport, SOURCE_NAMES } from './PastExport';

const WORKBENCH_STEP_HZ = 25 * KHZ;
const SOURCES = (['trace', 'maxhold'] as const).map((value) => ({
  value,
  label: SOURCE_NAMES[value],
}));

function selectHasFineBins({ frame }: ScanState): boolean {
  return frame !== undefined && frame.freqsHz[1] - frame.freqsHz[0] < WORKBENCH_STEP_HZ;
}

export function ExportSheet(): ReactElement {
  const [name, setName] = useState(() => defaultExportName(new Date()));
  const [source, setSource] = useState<ExportSource>('trace');
  const [isSharing, setIsSharing] = useState(false);
  const records = useSavedStore((state) => state.exports);
  const hasFrame = useScanStore(selectHasWholeFrame);
  const hasFineBins = useScanStore(selectHasFineBins);

  const run = (): void => {
    setIsSharing(true);
    exportCsv(name, source).finally(() => setIsSharing(false));
  };
  const actions = (
    <>
      <Action label="Close" onPress={closeSheet} />
      <Action label="Export CSV" mode="contained" disabled={!hasFrame || isSharing} onPress={run} />
    </>
  );
  const form = (
    <>
      <Section title="New file">
        <Row>
          <Field
            label="File name"
            value={name}
            onChangeText={setName}
            maxLength={MAX_NAME_LENGTH}
          />
          <Choice label="Levels to export" options={SOURCES} value={source} onChange={setSource} />
        </Row>
        {hasFineBins && (
          <Note>These bins are under 25 kHz apart. Wireless Workbench may want 25 kHz steps.</Note>
        )}
      </Section>
      <Section title="Past exports">
        {records.length === 0 && <Note>None yet. Exported files are listed here.</Note>}
      </Section>
    </>
  );
  return (
    <Sheet title="Export for Wireless Workbench" actions={actions} onDismiss={closeSheet}>
      <FlatList
        data={records}
        testID="past-exports"
        renderItem={({ item }) => <PastExport record={item} />}
        ListHeaderComponent={form}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: Layout.gap }}
      />
    </Sheet>
  );
}
