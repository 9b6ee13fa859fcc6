import type { Files } from '@/services/files';

function downloadUrl(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** A download in place of the share sheet. */
export const webFiles: Files = {
  shareCsv: (fileName, content) =>
    downloadUrl(URL.createObjectURL(new Blob([content], { type: 'text/csv' })), fileName),
  sharePng: (uri) => downloadUrl(uri, 'sayso.png'),
  readFile: async (uri) => (await fetch(uri)).blob(),
};
