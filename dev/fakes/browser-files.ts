import { nativeFiles, type FilesAdapter, type LocalFile } from '@/adapters/files';
import type { IncomingShareAdapter } from '@/adapters/incoming-share';
import { redirectSystemPath } from '@/app/+native-intent';
export const browserFiles: FilesAdapter = {
  pickCsv: nativeFiles.pickCsv,
  deleteTemporaryFiles: () => {},

  async createFormData(fieldName, { uri, name, mimeType }) {
    const content = await (await fetch(uri)).blob();
    const formData = new FormData();
    formData.append(fieldName, new File([content], name, { type: mimeType }));
    return formData;
  },

  async shareTextFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

let sharedFile: LocalFile | null = null;

/** Does what the share menu does: stores the file, then opens the app's share URL. */
export function shareFile(name: string, content: string): void {
  const blob = new Blob([content], { type: 'text/csv' });
  sharedFile = { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
  redirectSystemPath({ path: 'arrivage://expo-sharing', initial: false });
}

export const browserIncomingShare: IncomingShareAdapter = {
  async takeFile() {
    const file = sharedFile;
    sharedFile = null;
    return file;
  },
};
