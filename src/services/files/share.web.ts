import type { Folder } from './folder.types';

/** In a browser, sharing is a download. */
export async function shareFile(folder: Folder, name: string, mimeType: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([folder.read(name)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}
