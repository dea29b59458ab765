import { toWorkbenchCsv } from '../services/files/csv';
import { exportName } from '../services/files/fileNames';
import { openFolder } from '../services/files/folder';
import { shareCsv } from '../services/files/share';
import type { ExportRecord } from './savedState';
import { selectSpan, useSavedStore } from './savedStore';
import { selectHasWholeFrame, useScanStore } from './scanStore';
import { showToast } from './toastStore';

export { defaultExportName, MAX_NAME_LENGTH } from '../services/files/fileNames';

const folder = openFolder('exports');
/** Exports all end in .csv, so none can have this name. */
const UNFINISHED = 'unfinished.tmp';

export function hasFile({ fileName }: ExportRecord): boolean {
  return folder.exists(fileName);
}

/** Writes the file, records it and opens the share sheet. */
export async function exportCsv(typedName: string, source: ExportRecord['source']): Promise<void> {
  const scan = useScanStore.getState();
  const levelsDbm = source === 'trace' ? scan.frame?.smoothDbm : scan.maxHold?.levelsDbm;
  if (!scan.frame || !levelsDbm || !selectHasWholeFrame(scan)) {
    return showToast('There is nothing to export until the next frame');
  }
  const now = new Date();
  const fileName = exportName(typedName, now, isNameTaken);
  const record: ExportRecord = {
    id: `${now.getTime()}-${fileName}`,
    fileName,
    uri: folder.uri(fileName),
    source,
    ...selectSpan(useSavedStore.getState()),
    points: levelsDbm.length,
    createdAt: now.getTime(),
  };
  if (keep(record, toWorkbenchCsv(scan.frame.freqsHz, levelsDbm))) await shareExport(record);
}

export async function shareExport(record: ExportRecord): Promise<void> {
  if (!hasFile(record)) return showToast(`${record.fileName} is no longer on this device`);
  try {
    const isShared = await shareCsv(folder, record.fileName);
    if (!isShared) showToast('Sharing is unavailable on this device. The file is kept.');
  } catch {
    showToast('The share sheet could not be opened. The file is kept.');
  }
}

export function deleteExport(record: ExportRecord): void {
  let csv: string | undefined;
  try {
    csv = hasFile(record) ? folder.read(record.fileName) : undefined;
    folder.remove(record.fileName);
  } catch {
    return showToast(`${record.fileName} could not be deleted`);
  }
  useSavedStore.setState(({ exports }) => ({
    exports: exports.filter((it) => it.id !== record.id),
  }));
  if (csv === undefined) return;
  const undo = (): void => {
    const fileName = exportName(record.fileName, new Date(), isNameTaken);
    keep({ ...record, fileName, uri: folder.uri(fileName) }, csv);
  };
  showToast('Export deleted', { isProblem: false, action: { label: 'Undo', onPress: undo } });
}

/** Letter case aside, since the computers that receive these files often ignore it. */
function isNameTaken(name: string): boolean {
  const { exports } = useSavedStore.getState();
  const lower = name.toLowerCase();
  return exports.some((it) => it.fileName.toLowerCase() === lower) || folder.exists(name);
}

function keep(record: ExportRecord, csv: string): boolean {
  try {
    // The file gets its name only once it is whole.
    folder.write(UNFINISHED, csv);
    folder.move(UNFINISHED, record.fileName);
  } catch {
    showToast('Export failed: the file could not be written');
    folder.remove(UNFINISHED);
    return false;
  }
  useSavedStore.setState(({ exports }) => ({
    exports: [record, ...exports].sort((a, b) => b.createdAt - a.createdAt),
  }));
  return true;
}
