import { inWorkbenchSteps, toWorkbenchCsv } from '../../services/files/csv';
import { exportName } from '../../services/files/fileNames';
import { UNSWEPT } from '../../services/spectrum/history/maxHold';
import { exportFolder as folder, newestFirst, recordOf } from '../saved/exportFolder';
import type { ExportRecord } from '../saved/savedState';
import { useSavedStore } from '../saved/savedStore';
import { selectHasWholeFrame, useScanStore } from '../scan/scanStore';
import { offerUndo, showToast } from '../views/toastStore';
import { shareFrom } from './sharing';

export interface ExportRequest {
  /** As typed. Without one, the file is named after the time of the export. */
  name?: string;
  source: NonNullable<ExportRecord['source']>;
  inWorkbenchSteps: boolean;
}

/** Exports all end in .csv, so none can have this name. */
const UNFINISHED = 'unfinished.tmp';

/** Writes the file and records it, or says why not. */
export function exportCsv(request: ExportRequest): ExportRecord | undefined {
  const scan = useScanStore.getState();
  const { freqsHz } = scan;
  const levelsDbm = request.source === 'trace' ? scan.frame?.smoothDbm : scan.maxHoldDbm;
  if (!freqsHz || !levelsDbm || levelsDbm.includes(UNSWEPT) || !selectHasWholeFrame(scan)) {
    return void showToast('There is nothing to export until the whole span has been swept');
  }
  const now = new Date();
  const lines = { freqsHz, levelsDbm };
  const csv = toWorkbenchCsv(request.inWorkbenchSteps ? inWorkbenchSteps(lines) : lines);
  const fileName = exportName(request.name ?? '', now, isNameTaken);
  const record = { ...recordOf(fileName, csv, now.getTime(), request.source), ...scan.span };
  return keep(record, csv)
    ? record
    : void showToast('Export failed: the file could not be written');
}

export function shareExport({ fileName }: ExportRecord): Promise<void> {
  return shareFrom(folder, fileName, 'text/csv');
}

export function deleteExport(record: ExportRecord): void {
  const { fileName } = record;
  let csv: string | undefined;
  try {
    csv = folder.exists(fileName) ? folder.read(fileName) : undefined;
    folder.remove(fileName);
  } catch {
    return showToast(`${fileName} could not be deleted`);
  }
  useSavedStore.setState(({ exports }) => ({
    exports: exports.filter((it) => it.fileName !== fileName),
  }));
  if (csv !== undefined) offerRestore(`Deleted ${fileName}`, record, csv);
}

/** The offer holds the only copy, so it is made again for as long as the file cannot be written. */
function offerRestore(text: string, record: ExportRecord, csv: string): void {
  offerUndo(text, () => {
    const fileName = exportName(record.fileName, new Date(), isNameTaken);
    const restored = recordOf(fileName, csv, record.createdAt, record.source);
    const { startHz, stopHz } = record;
    if (keep({ ...restored, startHz, stopHz }, csv)) return;
    offerRestore(`${record.fileName} could not be restored. Is the storage full?`, record, csv);
  });
}

/** Letter case aside, since the computers that receive these files often ignore it. */
function isNameTaken(name: string): boolean {
  const { exports } = useSavedStore.getState();
  const lower = name.toLowerCase();
  return exports.some((it) => it.fileName.toLowerCase() === lower) || folder.exists(name);
}

function keep(record: ExportRecord, csv: string): boolean {
  try {
    try {
      // The file gets its name only once it is whole.
      folder.write(UNFINISHED, csv);
      folder.move(UNFINISHED, record.fileName);
    } finally {
      folder.remove(UNFINISHED);
    }
  } catch {
    return false;
  }
  useSavedStore.setState(({ exports }) => ({ exports: newestFirst([record, ...exports]) }));
  return true;
}
