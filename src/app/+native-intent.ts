import { recordIncomingShare } from '@/stores/import-file-store';

/** A shared or opened file is not a route: it waits in a store until an account can import it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!recordIncomingShare(path)) return path;
  return initial ? '/' : null;
}
