import { create } from 'zustand';

import type { LocalFile } from '@/adapters/files';

const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing/;
const FILE_URL_PATTERN = /^(file|content):\/\//;

interface ImportFileState {
  /** A file that another app handed over, until a signed-in account takes it. */
  pendingShare: { openedUri: string | null } | null;
  /** The file of the Import screen. `id` tells two choices of the same file apart. */
  selection: { id: number; file: LocalFile } | null;
}

export const useImportFileStore = create<ImportFileState>(() => ({
  pendingShare: null,
  selection: null,
}));

let selectionCount = 0;

/** Records a URL of the share menu or of "open with", and returns false for any other URL. */
export function recordIncomingShare(url: string): boolean {
  const openedUri = FILE_URL_PATTERN.test(url) ? url : null;
  if (openedUri === null && !SHARE_URL_PATTERN.test(url)) return false;
  useImportFileStore.setState({ pendingShare: { openedUri } });
  return true;
}

export function clearPendingShare(): void {
  useImportFileStore.setState({ pendingShare: null });
}

export function selectImportFile(file: LocalFile): void {
  selectionCount += 1;
  useImportFileStore.setState({ selection: { id: selectionCount, file } });
}

export function clearImportFile(): void {
  useImportFileStore.setState({ selection: null });
}
