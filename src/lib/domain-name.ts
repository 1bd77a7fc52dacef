export function getDomainName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
