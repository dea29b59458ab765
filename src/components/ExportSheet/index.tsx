import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Layout } from '../../constants/Layout';
import { areFinerThanWorkbench } from '../../services/files/csv';
import { exportCsv, shareExport, type ExportRequest } from '../../store/exports/exportActions';
import type { ExportRecord } from '../../store/saved/savedState';
import { useSavedStore } from '../../store/saved/savedStore';
import { selectHasWholeFrame, useScanStore } from '../../store/scan/scanStore';
import { closeSheet } from '../../store/views/viewStore';
import { Sheet } from '../Sheet';
import { Action } from '../Sheet/Action';
import { FormScroll } from '../Sheet/FormScroll';
import { NewExport } from './NewExport';
import { PastExports } from './PastExports';

/** The least that the title and the form take. */
const ABOVE_ROWS = 160;

/** Rows are mounted ahead of the scroll, since hundreds at once would hold the sheet up. */
const rowsFor = (height: number): number => Math.ceil((height - ABOVE_ROWS) / Layout.rowHeight);

function ExportButton({ write }: { write: () => ExportRecord | undefined }): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const isReady = useScanStore(selectHasWholeFrame) && !isSharing;
  const run = (): void => {
    const record = write();
    if (!record) return;
    setIsSharing(true);
    shareExport(record).finally(() => setIsSharing(false));
  };
  return <Action label="Export CSV" mode="contained" disabled={!isReady} onPress={run} />;
}

export function ExportSheet(): ReactElement {
  const [request, setRequest] = useState<ExportRequest>(() => ({
    source: useSavedStore.getState().toggles.maxHold ? 'maxhold' : 'trace',
    inWorkbenchSteps: false,
  }));
  const { height } = useWindowDimensions();
  const [rows, setRows] = useState(rowsFor(height));
  const hasFineBins = useScanStore(
    ({ freqsHz }) => freqsHz !== undefined && areFinerThanWorkbench(freqsHz),
  );
  const change = (more: Partial<ExportRequest>): void => setRequest((it) => ({ ...it, ...more }));

  const write = (): ExportRecord | undefined => {
    const record = exportCsv(hasFineBins ? request : { ...request, inWorkbenchSteps: false });
    if (record && request.name !== undefined) change({ name: undefined });
    return record;
  };
  const actions = (
    <>
      <Action label="Close" onPress={closeSheet} />
      <ExportButton write={write} />
    </>
  );
  return (
    <Sheet title="Export for Wireless Workbench" actions={actions} onDismiss={closeSheet}>
      <FormScroll onScroll={(y) => setRows((it) => Math.max(it, rowsFor(height + 2 * y)))}>
        <NewExport request={request} hasFineBins={hasFineBins} onChange={change} />
        <PastExports rows={rows} />
      </FormScroll>
    </Sheet>
  );
}
