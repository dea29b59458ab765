import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Layout } from '../../constants/Layout';
import { areFinerThanWorkbench } from '../../services/files/csv';
import { exportCsv, shareExport, type ExportRequest } from '../../store/exports/exportActions';
import { useSavedStore } from '../../store/saved/savedStore';
import { selectHasWholeFrame, useScanStore } from '../../store/scan/scanStore';
import { closeSheet } from '../../store/views/viewStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { FormScroll } from '../Sheet/FormScroll';
import { Note } from '../Sheet/Note';
import { Section } from '../Sheet/Section';
import { NewExport } from './NewExport';
import { PastExport } from './PastExport';

/** The least that the title and the form take. */
const ABOVE_ROWS = 160;

/** Rows are mounted ahead of the scroll, since hundreds at once would hold the sheet up. */
const rowsFor = (height: number): number => Math.ceil((height - ABOVE_ROWS) / Layout.rowHeight);

export function ExportSheet(): ReactElement {
  const [request, setRequest] = useState<ExportRequest>(() => ({
    source: useSavedStore.getState().toggles.maxHold ? 'maxhold' : 'trace',
    inWorkbenchSteps: false,
  }));
  const { height } = useWindowDimensions();
  const [rows, setRows] = useState(rowsFor(height));
  const [isSharing, setIsSharing] = useState(false);
  const records = useSavedStore((state) => state.exports);
  const hasFrame = useScanStore(selectHasWholeFrame);
  const hasFineBins = useScanStore(
    ({ freqsHz }) => freqsHz !== undefined && areFinerThanWorkbench(freqsHz),
  );
  const change = (more: Partial<ExportRequest>): void => setRequest((it) => ({ ...it, ...more }));

  const run = (): void => {
    const record = exportCsv({
      ...request,
      inWorkbenchSteps: hasFineBins && request.inWorkbenchSteps,
    });
    if (!record) return;
    change({ name: undefined });
    setIsSharing(true);
    shareExport(record).finally(() => setIsSharing(false));
  };
  const actions = (
    <>
      <Action label="Close" onPress={closeSheet} />
      <Action label="Export CSV" mode="contained" disabled={!hasFrame || isSharing} onPress={run} />
    </>
  );
  return (
    <Sheet title="Export for Wireless Workbench" actions={actions} onDismiss={closeSheet}>
      <FormScroll onScroll={(y) => setRows((it) => Math.max(it, rowsFor(height + 2 * y)))}>
        <NewExport request={request} hasFineBins={hasFineBins} onChange={change} />
        <Section title="Past exports">
          {records.length === 0 && <Note>None yet. Exported files are listed here.</Note>}
        </Section>
        {records.slice(0, rows).map((record) => (
          <PastExport key={record.id} record={record} />
        ))}
      </FormScroll>
    </Sheet>
  );
}
