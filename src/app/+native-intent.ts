/** The share menu opens `arrivage://expo-sharing`. `sharedAt` tells one share from the next. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('://expo-sharing') ? `/import?sharedAt=${Date.now()}` : path;
}
