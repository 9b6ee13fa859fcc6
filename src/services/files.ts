import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export interface Files {
  /** Saves content under fileName and opens the share sheet for it. */
  shareCsv(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the share sheet for the PNG at uri, as returned by view-shot's captureRef. */
  sharePng(uri: string): Promise<void>;
  /** Returns the local file at uri as a value for FormData.append. */
  readFile(uri: string): Promise<Blob>;
}

export const deviceFiles: Files = {
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  sharePng: (uri) => Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),

  readFile: (uri) => Promise.resolve(new File(uri)),
};
