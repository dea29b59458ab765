export const MAX_NAME_LENGTH = 80;
// Path marks, what Windows forbids, and the brackets and caret that Android's file URIs reject.
const UNSAFE = /[\u0000-\u001f\u007f/\\:*?"<>|[\]^]/g;

// Windows takes these for devices, whatever follows the first dot.
const DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³])(?= *(\.|$))/i;

export function timestampOf(at: Date): string {
  const two = (...parts: number[]): string =>
    parts.map((part) => String(part).padStart(2, '0')).join('');
  const date = two(at.getFullYear(), at.getMonth() + 1, at.getDate());
  return `${date}_${two(at.getHours(), at.getMinutes(), at.getSeconds())}`;
}

export function defaultExportName(at: Date): string {
  return `scan_${timestampOf(at)}.csv`;
}

export function unusedName(
  stem: string,
  extension: string,
  isTaken: (name: string) => boolean,
): string {
  let name = stem + extension;
  for (let copy = 2; isTaken(name); copy++) name = `${stem} (${copy})${extension}`;
  return name;
}

/** What was typed, made a plain `.csv` file name that no other export has. */
export function exportName(typed: string, at: Date, isTaken: (name: string) => boolean): string {
  const stemOf = (name: string): string =>
    name
      .trim()
      .replace(/\.csv$/i, '')
      .replace(UNSAFE, '_')
      .replace(/^[.\s]+|[.\s]+$/g, '')
      .replace(DEVICE_NAME, '$1_');
  return unusedName(stemOf(typed) || stemOf(defaultExportName(at)), '.csv', isTaken);
}
