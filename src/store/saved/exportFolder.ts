import { describeCsv } from '../../services/files/csv';
import { openFolder } from '../../services/files/folder';
import type { ExportRecord } from './savedState';

export const exportFolder = openFolder('exports');

export function newestFirst(records: ExportRecord[]): ExportRecord[] {
  return records.sort((a, b) => b.createdAt - a.createdAt);
}

export function recordOf(
  fileName: string,
  csv: string,
  createdAt: number,
  source?: ExportRecord['source'],
): ExportRecord {
  const id = `${createdAt}-${fileName}`;
  return { id, fileName, uri: exportFolder.uri(fileName), source, ...describeCsv(csv), createdAt };
}

/** One record for each CSV. The folder decides, since a record is written after its file. */
export function recordsOfFolder(saved: ExportRecord[]): ExportRecord[] {
  let names: string[];
  try {
    names = exportFolder.list().filter((name) => /.\.csv$/i.test(name));
  } catch {
    return saved;
  }
  const byName = new Map(saved.map((record) => [record.fileName, record]));
  return newestFirst(names.map((name) => byName.get(name) ?? recover(name)));
}

function recover(fileName: string): ExportRecord {
  try {
    const createdAt = exportFolder.modifiedAt(fileName) ?? Date.now();
    return recordOf(fileName, exportFolder.read(fileName), createdAt);
  } catch {
    return recordOf(fileName, '', Date.now());
  }
}
