import type { Folder } from '../../services/files/folder.types';
import { shareFile } from '../../services/files/share';
import { showToast } from '../views/toastStore';

export async function shareFrom(folder: Folder, name: string, mimeType: string): Promise<void> {
  try {
    const isShared = await shareFile(folder, name, mimeType);
    if (!isShared) showToast('Sharing is unavailable on this device. The file is kept.');
  } catch {
    showToast('The share sheet could not be opened. The file is kept.');
  }
}
