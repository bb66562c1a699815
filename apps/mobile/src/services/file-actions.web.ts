import type { LocalFile } from './api/api-client';

/** Desktop browsers have no share sheet, so the file is downloaded. */
export async function shareLocalFile({ uri, name }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

/** Opens the browser's PDF viewer, which has the print button. */
export async function printLocalFile({ uri }: LocalFile): Promise<void> {
  window.open(uri, '_blank');
}

/** Only PDFs open in a tab: an XML object URL could run scripts in the app's origin. */
export function openLocalFile(file: LocalFile): Promise<void> {
  return file.name.endsWith('.pdf') ? printLocalFile(file) : shareLocalFile(file);
}
