import * as Sharing from 'expo-sharing';

import type { LocalFile } from './files';

export interface IncomingShareAdapter {
  /** Returns the file that another app shared with this one, once; null when there is none. */
  takeFile(): Promise<LocalFile | null>;
}

export const nativeIncomingShare: IncomingShareAdapter = {
  async takeFile() {
    const [payload] = await Sharing.getResolvedSharedPayloadsAsync();
    Sharing.clearSharedPayloads();
    if (!payload?.contentUri) return null;
    return {
      uri: payload.contentUri,
      name: payload.originalName ?? 'collection.csv',
      mimeType: payload.contentMimeType ?? 'text/csv',
      size: payload.contentSize ?? undefined,
    };
  },
};
