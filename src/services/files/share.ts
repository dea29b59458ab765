import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Folder } from './folder.types';

/** False where sharing is unavailable. A cancelled share counts as done. */
export async function shareFile(folder: Folder, name: string, mimeType: string): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  await shareAsync(folder.uri(name), { mimeType, dialogTitle: name });
  return true;
}
