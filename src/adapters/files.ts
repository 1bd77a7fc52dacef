import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes, where the platform reports it. */
  size?: number;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FilesAdapter {
  /** Resolves to null when the user cancels. */
  pickCsv(): Promise<LocalFile | null>;
  /** Returns a multipart body with `file` under `fieldName`; send it with `bodySerializer`. */
  createFormData(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the exported and received files, which hold the account's data. */
  deleteTemporaryFiles(): void;
}

// Android providers give CSV files any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

const getTemporaryDirectory = () => new Directory(Paths.cache, 'account-files');

/** Returns an empty file that lasts until `deleteTemporaryFiles`. */
export function createTemporaryFile(name: string): File {
  const file = new File(getTemporaryDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const nativeFiles: FilesAdapter = {
  async pickCsv() {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: CSV_MIME_TYPES });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, mimeType: 'text/csv', size: asset.size }
      : null;
  },

  async createFormData(fieldName, { uri, name, mimeType }) {
    const formData = new FormData();
    // React Native streams a part of this shape from disk; the DOM typings know only Blob.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },

  async shareTextFile({ name, mimeType, content }) {
    const file = createTemporaryFile(name);
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
};
