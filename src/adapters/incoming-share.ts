import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { createTemporaryFile, type LocalFile } from './files';

export interface IncomingShareAdapter {
  /** Returns the file that another app shared with this one, once; null when there is none. */
  takeFile(): Promise<LocalFile | null>;
}

async function copySharedFile(): Promise<LocalFile | null> {
  const [payload] = await Sharing.getResolvedSharedPayloadsAsync();
  if (!payload?.contentUri) return null;
  const copy = createTemporaryFile('incoming-share');
  await new File(payload.contentUri).copy(copy, { overwrite: true });
  return {
    uri: copy.uri,
    name: payload.originalName ?? 'collection.csv',
    mimeType: payload.contentMimeType ?? 'text/csv',
    size: payload.contentSize ?? undefined,
  };
}

export const nativeIncomingShare: IncomingShareAdapter = {
  // clearSharedPayloads deletes the file at `contentUri` on both platforms.
  takeFile: () => copySharedFile().finally(() => Sharing.clearSharedPayloads()),
};
