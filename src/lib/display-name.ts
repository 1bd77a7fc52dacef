export const MAX_DISPLAY_NAME_LENGTH = 30;
const MIN_DISPLAY_NAME_LENGTH = 2;

/** Mirrors the server's rule: 2 to 30 characters after trimming, with a letter or a digit. */
export function isValidDisplayName(text: string): boolean {
  const characterCount = [...text.trim()].length;
  return (
    characterCount >= MIN_DISPLAY_NAME_LENGTH &&
    characterCount <= MAX_DISPLAY_NAME_LENGTH &&
    /[\p{L}\p{N}]/u.test(text)
  );
}
